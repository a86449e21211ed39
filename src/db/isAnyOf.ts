import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** Matches `column` against a JSON array, so one prepared statement serves any number of values. */
export function isAnyOf(column: SQLiteColumn, jsonArray: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}
