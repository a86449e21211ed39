import { sql, type Placeholder, type SQL } from "drizzle-orm";

import { placesTable } from "./schema";

/** Matches the places of one list. A substring test is exact because list ids are UUIDs. */
export function isInList(listId: string | Placeholder): SQL {
  return sql`instr(${placesTable.listIds}, ${listId}) > 0`;
}
