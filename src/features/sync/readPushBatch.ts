import { MAX_PUSH_RECORD_COUNT, type JournalRecord } from "@/api/syncSchemas";
import type { Journal } from "@/db/createJournal";
import type { List, PhotoRef, Place } from "@/db/records";
import { findPushableKeys, type RecordKey } from "@/db/syncQueue";

import { indexById } from "./indexById";

// Far below the server's 16 MiB, so that a batch fits the request timeout on a slow connection.
export const MAX_BATCH_BYTES = 512 * 1024;

/** Returns the next records to push, within both limits. A place's photo record precedes it. */
export function readPushBatch(journal: Journal): JournalRecord[] {
  const encoder = new TextEncoder();
  const batch = new Map<string, JournalRecord>();
  let byteCount = 0;

  for (const group of readPendingGroups(journal)) {
    byteCount += encoder.encode(JSON.stringify(group)).length;
    const isFull = byteCount > MAX_BATCH_BYTES || batch.size + group.length > MAX_PUSH_RECORD_COUNT;
    if (isFull && batch.size > 0) break;
    for (const record of group) batch.set(`${record.entity}/${record.id}`, record);
  }
  return [...batch.values()];
}

/** Returns, for each pending record, the records that must travel in one batch. */
function readPendingGroups(journal: Journal): JournalRecord[][] {
  const keys = findPushableKeys(journal.database, MAX_PUSH_RECORD_COUNT);
  if (keys.length === 0) return [];

  const ids = keys.map(({ id }) => id);
  const lists = indexById(journal.lists.findAll());
  const places = indexById(journal.places.findByIds(ids));
  const placePhotoIds = [...places.values()].flatMap(({ photoId }) => photoId ?? []);
  const photos = indexById(journal.photos.findByIds([...ids, ...placePhotoIds]));

  function buildGroup({ entity, id }: RecordKey): JournalRecord[] {
    if (entity === "photo") {
      const photo = photos.get(id);
      return photo ? [toPhotoRecord(photo)] : [];
    }
    if (entity === "list") {
      const list = lists.get(id);
      return list ? [toListRecord(list)] : [];
    }
    const place = places.get(id);
    if (!place) return [];
    const photoId = place.deletedAt ? null : place.photoId;
    return [...(photoId ? buildGroup({ entity: "photo", id: photoId }) : []), toPlaceRecord(place)];
  }

  return keys.map(buildGroup);
}

function toPlaceRecord(place: Place): JournalRecord {
  const { id, updatedAt, deletedAt } = place;
  if (deletedAt !== null) return { entity: "place", id, updatedAt, deletedAt };
  return { entity: "place", ...place, deletedAt };
}

function toListRecord(list: List): JournalRecord {
  const { id, updatedAt, deletedAt } = list;
  if (deletedAt !== null) return { entity: "list", id, updatedAt, deletedAt };
  return { entity: "list", ...list, deletedAt };
}

/** `libraryAssetId` and the file paths never leave the phone. */
function toPhotoRecord({ id, takenAt, latitude, longitude }: PhotoRef): JournalRecord {
  return { entity: "photo", id, takenAt, latitude, longitude };
}
