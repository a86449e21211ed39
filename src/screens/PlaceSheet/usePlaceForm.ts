import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { findUnsavedDraft, updateDraftState } from "@/features/places/placeDraft";
import { coordinateSchema, notesSchema, titleSchema } from "@/features/places/placeFieldSchemas";
import { placeValuesSchema, type PlaceDraft, type PlaceValues } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";

const placeFormSchema = placeValuesSchema.extend({
  title: titleSchema,
  coordinate: coordinateSchema,
  notes: notesSchema,
});

/** Creates the sheet's form and mirrors it to the draft store, which the main map's pin follows. */
export function usePlaceForm(draft: PlaceDraft): UseFormReturn<PlaceValues> {
  const { stores } = useRuntime();
  const form = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: draft.values,
    mode: "onChange",
  });
  const { subscribe } = form;

  useEffect(() => {
    updateDraftState(stores, { draft });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        // An input can still report a change after saving or discarding has cleared the draft.
        if (!stores.draft.getState().draft) return;
        updateDraftState(stores, { draft: { ...draft, values: placeValuesSchema.parse(values) } });
      },
    });
    return () => {
      unsubscribe();
      // A link or a crash can remove the sheet without asking; unsaved input then stays stored.
      if (!findUnsavedDraft(stores)) updateDraftState(stores, { draft: null });
    };
  }, [draft, stores, subscribe]);

  return form;
}
