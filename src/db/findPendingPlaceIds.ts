import { and, eq } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import { placesTable } from "./schema";

/** Returns the ids of the live places that still need an address. */
export function findPendingPlaceIds(database: Database): string[] {
  return database
    .select({ id: placesTable.id })
    .from(placesTable)
    .where(and(isLivePlace, eq(placesTable.geocodeState, "pending")))
    .all()
    .map(({ id }) => id);
}
