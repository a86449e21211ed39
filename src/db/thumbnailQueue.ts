import {
  and,
  count,
  eq,
  exists,
  isNotNull,
  isNull,
  notExists,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import type { PhotoRef } from "./records";
import { photosTable, placesTable, syncRecordsTable } from "./schema";

type TransferState = Exclude<PhotoRef["thumbnailState"], "synced">;

function selectLivePlace(database: Database): SQLWrapper {
  return database
    .select({ id: placesTable.id })
    .from(placesTable)
    .where(and(eq(placesTable.photoId, photosTable.id), isLivePlace));
}

/** Matches the photos of live places that are in `state` and whose record the server holds. */
function isTransferable(database: Database, state: TransferState): SQL | undefined {
  const pendingRecord = database
    .select({ id: syncRecordsTable.recordId })
    .from(syncRecordsTable)
    .where(
      and(
        eq(syncRecordsTable.entity, "photo"),
        eq(syncRecordsTable.recordId, photosTable.id),
        syncRecordsTable.pending,
      ),
    );
  return and(
    eq(photosTable.thumbnailState, state),
    exists(selectLivePlace(database)),
    notExists(pendingRecord),
  );
}

export function findTransferablePhotoIds(database: Database, state: TransferState): string[] {
  return database
    .select({ id: photosTable.id })
    .from(photosTable)
    .where(isTransferable(database, state))
    .all()
    .map(({ id }) => id);
}

export function countPendingUploads(database: Database): number {
  const row = database
    .select({ uploadCount: count() })
    .from(photosTable)
    .where(isTransferable(database, "pendingUpload"))
    .get();
  return row?.uploadCount ?? 0;
}

/** Returns the photo ids that live places refer to and that have no PhotoRef. */
export function findDanglingPhotoIds(database: Database): string[] {
  return database
    .selectDistinct({ id: sql<string>`${placesTable.photoId}` })
    .from(placesTable)
    .leftJoin(photosTable, eq(photosTable.id, placesTable.photoId))
    .where(and(isNotNull(placesTable.photoId), isLivePlace, isNull(photosTable.id)))
    .all()
    .map(({ id }) => id);
}

/** Returns the photos that have neither a file on this phone nor a live place. */
export function findUnreferencedRemotePhotoIds(database: Database): string[] {
  return database
    .select({ id: photosTable.id })
    .from(photosTable)
    .where(
      and(eq(photosTable.thumbnailState, "pendingDownload"), notExists(selectLivePlace(database))),
    )
    .all()
    .map(({ id }) => id);
}

export function requeueAllThumbnails(database: Database): void {
  database
    .update(photosTable)
    .set({ thumbnailState: "pendingUpload" })
    .where(eq(photosTable.thumbnailState, "synced"))
    .run();
}
