import type { Database } from "./Database";
import { isLivePlace, placeColumns } from "./placeColumns";
import type { Place } from "./records";
import { placesTable } from "./schema";

/** Returns every live place, earliest visit first. */
export function findLivePlaces(database: Database): Place[] {
  return database
    .select(placeColumns)
    .from(placesTable)
    .where(isLivePlace)
    .orderBy(placesTable.visitedAt, placesTable.createdAt, placesTable.id)
    .all();
}
