import type { Place } from "@/db/records";
import { toCalendarDate } from "@/lib/calendarDate";
import { isSameCoordinate, type Coordinate } from "@/lib/coordinates";
import type { Runtime, Stores } from "@/state/createRuntime";
import type { DraftState, PlaceDraft, PlaceValues } from "@/state/draftSchema";

export function createNewDraft({ services, stores }: Runtime, coordinate: Coordinate): PlaceDraft {
  const { listId } = stores.filter.getState();
  const values = {
    title: "",
    coordinate,
    listIds: listId === null ? [] : [listId],
    visitedAt: toCalendarDate(services.clock.now()),
    notes: "",
    photo: null,
  };
  return { placeId: null, initialValues: values, values };
}

export function createEditDraft({ journal }: Runtime, place: Place): PlaceDraft {
  const { id, title, latitude, longitude, listIds, visitedAt, notes, photoId } = place;
  const photo = photoId === null ? null : (journal.photos.findById(photoId) ?? null);
  const values = { title, coordinate: { latitude, longitude }, listIds, visitedAt, notes, photo };
  return { placeId: id, initialValues: values, values };
}

/** Returns the values that differ from those the sheet opened with. */
export function pickChangedValues({ initialValues, values }: PlaceDraft): Partial<PlaceValues> {
  const { title, coordinate, listIds, visitedAt, notes, photo } = values;
  return {
    ...(title !== initialValues.title && { title }),
    ...(!isSameCoordinate(coordinate, initialValues.coordinate) && { coordinate }),
    ...(listIds.join() !== initialValues.listIds.join() && { listIds }),
    ...(visitedAt !== initialValues.visitedAt && { visitedAt }),
    ...(notes !== initialValues.notes && { notes }),
    ...(photo?.id !== initialValues.photo?.id && { photo }),
  };
}

export function hasChanges(draft: PlaceDraft): boolean {
  return Object.keys(pickChangedValues(draft)).length > 0;
}

/** Returns the stored draft if it holds unsaved input, which a new sheet must not replace. */
export function findUnsavedDraft(stores: Stores): PlaceDraft | null {
  const { draft } = stores.draft.getState();
  return draft && hasChanges(draft) ? draft : null;
}

export function updateDraftState(stores: Stores, changes: Partial<DraftState>): void {
  // The form keeps its values when storage is full, and saving the place reports that failure.
  stores.draft.update(changes).catch(() => {});
}
