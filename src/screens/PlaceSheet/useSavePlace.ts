import { router } from "expo-router";
import { useRef, useState } from "react";

import { useSnackbar } from "@/components/useSnackbar";
import type { Place } from "@/db/records";
import type { AddressLookup } from "@/features/geocoding/useAddressLookup";
import { describeNewPlace } from "@/features/places/describeNewPlace";
import { revertToDraft, saveEditedPlace, saveNewPlace } from "@/features/places/savePlaceDraft";
import { openDraft } from "@/features/places/useDraftRestore";
import { useUndoAction } from "@/features/places/useUndoAction";
import { usePremiumGate } from "@/features/premium/usePremiumGate";
import { playSaveHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { PlaceDraft } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";

interface PlaceSaver {
  hasFailed: boolean;
  savePlace(draft: PlaceDraft, lookup: AddressLookup): Promise<void>;
}

/** Checks the free limit, writes the place, announces it and calls `onSaved`, at most once. */
export function useSavePlace(onSaved: () => void): PlaceSaver {
  const runtime = useRuntime();
  const { journal, stores } = runtime;
  const gate = usePremiumGate();
  const snackbar = useSnackbar();
  const createUndoAction = useUndoAction();
  const [hasFailed, setHasFailed] = useState(false);
  const isLockedRef = useRef(false);

  function reopenAsDraft(place: Place, draft: PlaceDraft): void {
    revertToDraft(runtime, place, draft);
    // The snackbar follows the user to the screens of the place that is now deleted.
    if (router.canDismiss()) router.dismissAll();
    openDraft(draft);
  }

  function writePlace(draft: PlaceDraft, lookup: AddressLookup): void {
    const current = draft.placeId === null ? undefined : journal.places.findById(draft.placeId);
    if (current) {
      saveEditedPlace(runtime, current, draft, lookup);
      snackbar.show({ title: translate("placeSheet.saved.changes") });
      return;
    }
    const place = saveNewPlace(runtime, draft.values, lookup);
    snackbar.show({
      ...describeNewPlace(place, stores.pins.getState().pins),
      action: createUndoAction(() => reopenAsDraft(place, draft)),
    });
  }

  async function trySave(draft: PlaceDraft, lookup: AddressLookup): Promise<boolean> {
    const isLive = draft.placeId !== null && stores.pins.getState().pins.has(draft.placeId);
    if (!isLive && !(await gate.ensureAllowance("places"))) return false;
    try {
      writePlace(draft, lookup);
    } catch {
      setHasFailed(true);
      return false;
    }
    playSaveHaptic();
    onSaved();
    return true;
  }

  async function savePlace(draft: PlaceDraft, lookup: AddressLookup): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    isLockedRef.current = await trySave(draft, lookup);
  }

  return { hasFailed, savePlace };
}
