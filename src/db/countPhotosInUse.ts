import { countDistinct } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import { placesTable } from "./schema";

export function countPhotosInUse(database: Database): number {
  const row = database
    .select({ photoCount: countDistinct(placesTable.photoId) })
    .from(placesTable)
    .where(isLivePlace)
    .get();
  return row?.photoCount ?? 0;
}
