import { and, eq, exists, isNotNull, isNull, notExists, sql } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import type { PhotoRef } from "./records";
import { photosTable, placesTable, syncRecordsTable } from "./schema";

/** Returns the photos of live places that are in `state` and whose record the server holds. */
export function findTransferablePhotoIds(
  database: Database,
  state: Exclude<PhotoRef["thumbnailState"], "synced">,
): string[] {
  const livePlace = database
    .select({ id: placesTable.id })
    .from(placesTable)
    .where(and(eq(placesTable.photoId, photosTable.id), isLivePlace));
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
  return database
    .select({ id: photosTable.id })
    .from(photosTable)
    .where(and(eq(photosTable.thumbnailState, state), exists(livePlace), notExists(pendingRecord)))
    .all()
    .map(({ id }) => id);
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

export function requeueAllThumbnails(database: Database): void {
  database
    .update(photosTable)
    .set({ thumbnailState: "pendingUpload" })
    .where(eq(photosTable.thumbnailState, "synced"))
    .run();
}
