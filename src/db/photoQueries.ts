import { and, eq, exists, ne, notExists, or, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import type { PhotoRef } from "./records";
import { photosTable, placesTable } from "./schema";

const refersToPhoto = eq(placesTable.photoId, photosTable.id);

function selectPlaces(database: Database): SQLWrapper {
  return database.select({ id: placesTable.id }).from(placesTable).where(refersToPhoto);
}

export function selectLivePlaces(database: Database): SQLWrapper {
  return database
    .select({ id: placesTable.id })
    .from(placesTable)
    .where(and(refersToPhoto, isLivePlace));
}

export function findPhotoIds(database: Database, condition: SQL | undefined): string[] {
  const rows = database.select({ id: photosTable.id }).from(photosTable).where(condition).all();
  return rows.map(({ id }) => id);
}

export function findPhotosInUse(database: Database): PhotoRef[] {
  return database
    .select()
    .from(photosTable)
    .where(exists(selectLivePlaces(database)))
    .all();
}

export function isPhotoInUse(database: Database, photoId: string): boolean {
  const place = database
    .select({ id: placesTable.id })
    .from(placesTable)
    .where(and(eq(placesTable.photoId, photoId), isLivePlace))
    .get();
  return place !== undefined;
}

/** Spares a pulled record that no place has referred to yet: its place can be on a later page. */
export function findUnusedPhotoIds(database: Database): string[] {
  return findPhotoIds(
    database,
    and(
      notExists(selectLivePlaces(database)),
      or(ne(photosTable.thumbnailState, "pendingDownload"), exists(selectPlaces(database))),
    ),
  );
}

export function findPhotoPaths(
  database: Database,
): Pick<PhotoRef, "thumbnailPath" | "copiedPath">[] {
  const { thumbnailPath, copiedPath } = photosTable;
  return database.select({ thumbnailPath, copiedPath }).from(photosTable).all();
}
