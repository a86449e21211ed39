import { and, countDistinct, eq, isNotNull, isNull, or } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import { photosTable, placesTable } from "./schema";

/** Counts the photos of live places whose thumbnail has not been downloaded to this phone. */
export function countMissingThumbnails(database: Database): number {
  const isMissing = or(isNull(photosTable.id), eq(photosTable.thumbnailState, "pendingDownload"));
  const row = database
    .select({ photoCount: countDistinct(placesTable.photoId) })
    .from(placesTable)
    .leftJoin(photosTable, eq(photosTable.id, placesTable.photoId))
    .where(and(isNotNull(placesTable.photoId), isLivePlace, isMissing))
    .get();
  return row?.photoCount ?? 0;
}
