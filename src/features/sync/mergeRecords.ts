import type { JournalRecord, PhotoRecord } from "@/api/syncSchemas";
import type { Journal } from "@/db/createJournal";
import type { WriteOptions } from "@/db/createWriteScope";
import { buildThumbnailPath } from "@/db/photoPaths";
import type { PhotoRef, Place } from "@/db/records";
import { markSynced, type RecordKey } from "@/db/syncQueue";
import { EPOCH_TIMESTAMP } from "@/db/timestamps";

import { indexById } from "./indexById";
import type { SyncContext } from "./SyncContext";

type Version = Pick<Place, "id" | "updatedAt" | "deletedAt">;

// A tombstone has no content. It is stored even for a record that this phone never held,
// so that a restore or a migration knows the id was deleted.
const BLANK_PLACE: Omit<Place, keyof Version> = {
  title: "",
  latitude: 0,
  longitude: 0,
  address: null,
  city: null,
  countryCode: null,
  notes: "",
  visitedAt: "1970-01-01",
  listIds: [],
  photoId: null,
  source: "manual",
  geocodeState: "done",
  createdAt: EPOCH_TIMESTAMP,
};
const BLANK_LIST = { name: "", color: "#858079", builtIn: false, sortOrder: 0 };

interface VersionedTable<Row> {
  entity: "place" | "list";
  blankFields: Omit<Row, keyof Version>;
  findByIds(ids: readonly string[]): Row[];
  write(rows: readonly Row[], options: WriteOptions): void;
}

interface RowChange<Row> {
  local: Row | undefined;
  merged: Row;
}

/**
 * Merges the server's `records` into the journal in one transaction, and returns the number of
 * places and lists that changed. The later `updatedAt` wins, and the server's record wins a tie.
 */
export function mergeRecords(
  { runtime, photoDropTimes }: SyncContext,
  records: readonly JournalRecord[],
  changeTag: string | null,
): number {
  const { journal } = runtime;
  return journal.transact(() => {
    const lists = mergeVersions(journal, records, changeTag, {
      entity: "list",
      blankFields: BLANK_LIST,
      findByIds: journal.lists.findAll,
      write: journal.lists.write,
    });
    const places = mergeVersions(journal, records, changeTag, {
      entity: "place",
      blankFields: BLANK_PLACE,
      findByIds: journal.places.findByIds,
      write: journal.places.write,
    });
    mergePhotos(journal, records.filter(isPhotoRecord), changeTag);

    for (const { local, merged } of places) {
      if (local?.photoId && (merged.deletedAt || merged.photoId !== local.photoId)) {
        photoDropTimes.set(local.photoId, runtime.services.clock.now());
      }
    }
    return lists.length + places.length;
  });
}

export function isPhotoRecord(record: JournalRecord): record is PhotoRecord {
  return record.entity === "photo";
}

/** Returns the PhotoRef of a photo that is known only by its id. */
export function buildRemotePhoto(id: string): PhotoRef {
  return {
    id,
    libraryAssetId: null,
    thumbnailPath: buildThumbnailPath(id),
    copiedPath: null,
    takenAt: null,
    latitude: null,
    longitude: null,
    thumbnailState: "pendingDownload",
  };
}

function mergeVersions<Row extends Version>(
  journal: Journal,
  records: readonly JournalRecord[],
  changeTag: string | null,
  table: VersionedTable<Row>,
): RowChange<Row>[] {
  const versions = records.filter((record) => record.entity === table.entity);
  const localRows = indexById(table.findByIds(versions.map(({ id }) => id)));
  const changes: RowChange<Row>[] = [];
  const syncedKeys: RecordKey[] = [];

  for (const { entity, ...fields } of versions) {
    const local = localRows.get(fields.id);
    const merged = { ...(local ?? table.blankFields), ...fields } as Row;
    if (local && local.updatedAt > merged.updatedAt) {
      journal.markPending(entity, local.id);
      continue;
    }
    syncedKeys.push({ entity, id: merged.id });
    if (!isSameRow(local, merged)) changes.push({ local, merged });
  }

  table.write(
    changes.map(({ merged }) => merged),
    { isPending: false },
  );
  markSynced(journal.database, syncedKeys, changeTag);
  return changes;
}

/** Photo records are immutable, so a merge only fills in what this phone lacks. */
function mergePhotos(journal: Journal, records: PhotoRecord[], changeTag: string | null): void {
  const localPhotos = indexById(journal.photos.findByIds(records.map(({ id }) => id)));
  const changedPhotos = records.flatMap((record) => {
    const local = localPhotos.get(record.id);
    const photo = local ?? buildRemotePhoto(record.id);
    const merged = {
      ...photo,
      takenAt: photo.takenAt ?? record.takenAt,
      latitude: photo.latitude ?? record.latitude,
      longitude: photo.longitude ?? record.longitude,
    };
    return isSameRow(local, merged) ? [] : [merged];
  });
  journal.photos.write(changedPhotos, { isPending: false });
  markSynced(journal.database, records, changeTag);
}

/** `merged` is spread from `local`, so their keys have the same order. */
function isSameRow(local: object | undefined, merged: object): boolean {
  return local !== undefined && JSON.stringify(local) === JSON.stringify(merged);
}
