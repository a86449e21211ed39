import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { PlaceDraft } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";

import { findUnsavedDraft, updateDraftState } from "./placeDraft";

const SHEET_PATH = /^\/place\/(new|[^/]+\/edit)$/;

/** Opens the sheet's route for the stored `draft`; the sheet reads its values from the store. */
export function openDraft({ placeId }: PlaceDraft): void {
  router.push(placeId === null ? "/place/new" : `/place/${placeId}/edit`);
}

/** Reopens, at launch, the place sheet that held unsaved input when the app was killed. */
export function useDraftRestore(): void {
  const { stores } = useRuntime();
  const pathname = usePathname();

  const restoreDraft = useEffectEvent(() => {
    if (SHEET_PATH.test(pathname) || !stores.draft.getState().draft) return;
    const draft = findUnsavedDraft(stores);
    if (draft) openDraft(draft);
    else updateDraftState(stores, { draft: null });
  });
  useEffect(() => restoreDraft(), []);
}
