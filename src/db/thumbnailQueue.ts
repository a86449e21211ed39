import { and, count, eq, exists, isNotNull, isNull, notExists, sql, type SQL } from "drizzle-orm";

import type { Database } from "./Database";
import { findPhotoIds, selectLivePlaces } from "./photoQueries";
import { isLivePlace } from "./placeColumns";
import type { PhotoRef } from "./records";
import { photosTable, placesTable, syncRecordsTable } from "./schema";

/** Matches the photos in `state` whose record the server holds. */
function isTransferable(database: Database, state: PhotoRef["thumbnailState"]): SQL | undefined {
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
  return and(eq(photosTable.thumbnailState, state), notExists(pendingRecord));
}

/** Includes a deleted place's photo, because another phone can still revive the place. */
export function findUploadablePhotoIds(database: Database): string[] {
  return findPhotoIds(database, isTransferable(database, "pendingUpload"));
}

export function findDownloadablePhotoIds(database: Database): string[] {
  const isInUse = exists(selectLivePlaces(database));
  return findPhotoIds(database, and(isTransferable(database, "pendingDownload"), isInUse));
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
  const isRemote = eq(photosTable.thumbnailState, "pendingDownload");
  return findPhotoIds(database, and(isRemote, notExists(selectLivePlaces(database))));
}

export function requeueAllThumbnails(database: Database): void {
  database
    .update(photosTable)
    .set({ thumbnailState: "pendingUpload" })
    .where(eq(photosTable.thumbnailState, "synced"))
    .run();
}
