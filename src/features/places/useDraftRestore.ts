import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import type { PlaceDraft } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";

import { findUnsavedDraft, updateDraftState } from "./placeDraft";

/** Opens the sheet's route for the stored `draft`; the sheet reads its values from the store. */
export function openDraft({ placeId }: PlaceDraft): void {
  router.push(placeId === null ? "/place/new" : `/place/${placeId}/edit`);
}

/**
 * Reopens the place sheet that held unsaved input when the app was killed. It waits for the calling
 * route's first focus, so that it does not cover a screen that a link opened, such as the sign-in.
 */
export function useDraftRestore(): void {
  const { stores } = useRuntime();
  const hasRunRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasRunRef.current) return;
      hasRunRef.current = true;
      const draft = findUnsavedDraft(stores);
      if (draft) openDraft(draft);
      else if (stores.draft.getState().draft) updateDraftState(stores, { draft: null });
    }, [stores]),
  );
}
