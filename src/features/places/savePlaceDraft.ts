import type { Journal } from "@/db/createJournal";
import type { PlaceChanges } from "@/db/createPlaceRepository";
import type { Place } from "@/db/records";
import { toAddressFields, type AddressLookup } from "@/features/geocoding/useAddressLookup";
import { commitPlacePhoto } from "@/features/photos/commitPlacePhoto";
import { toCalendarDate } from "@/lib/calendarDate";
import type { Runtime } from "@/state/createRuntime";
import type { PlaceDraft, PlaceValues } from "@/state/draftSchema";

import { hasChanges, pickChangedValues, updateDraftState } from "./placeDraft";

/** Creates the place and makes sure that the map's filter shows it. */
export function saveNewPlace(runtime: Runtime, values: PlaceValues, lookup: AddressLookup): Place {
  const { journal, services, stores } = runtime;
  const { coordinate, photo, ...fields } = values;
  const place = commitPlacePhoto(runtime, { photo, previousPhotoId: null }, (photoId) =>
    journal.places.create({ ...fields, ...coordinate, ...toAddressFields(lookup), photoId }),
  );

  const { listId } = stores.filter.getState();
  if (listId !== null && !place.listIds.includes(listId)) stores.filter.setState({ listId: null });

  const isToday = place.visitedAt === toCalendarDate(services.clock.now());
  updateDraftState(stores, { previousVisitDate: isToday ? null : place.visitedAt });
  return place;
}

/** Deletes a place that was just created. Its photo keeps its files, as a photo of the draft. */
export function revertToDraft({ journal, stores }: Runtime, place: Place, draft: PlaceDraft): void {
  journal.transact(() => {
    journal.places.remove(place.id);
    if (place.photoId !== null) journal.photos.remove([place.photoId]);
  });
  updateDraftState(stores, { draft });
}

/**
 * Applies only the changed fields to `current`, which sync may have updated since the sheet opened.
 * A deleted place is revived.
 */
export function saveEditedPlace(
  runtime: Runtime,
  current: Place,
  draft: PlaceDraft,
  lookup: AddressLookup,
): Place {
  if (!hasChanges(draft) && current.deletedAt === null) return current;

  const { journal } = runtime;
  const { coordinate, photo, ...fields } = pickChangedValues(draft);
  const position = coordinate && { ...coordinate, ...toAddressFields(lookup) };
  const changes = { ...buildRevivalChanges(journal, current), ...fields, ...position };
  if (photo === undefined) return journal.places.update(current.id, changes);

  return commitPlacePhoto(runtime, { photo, previousPhotoId: current.photoId }, (photoId) =>
    journal.places.update(current.id, { ...changes, photoId }),
  );
}

function buildRevivalChanges(journal: Journal, { deletedAt, photoId }: Place): PlaceChanges {
  if (deletedAt === null) return {};
  // Deleting a place releases its photo.
  const hasPhoto = photoId !== null && journal.photos.findById(photoId) !== undefined;
  return { deletedAt: null, photoId: hasPhoto ? photoId : null };
}
