import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./Database";

/** Prepares one reusable statement that inserts a whole row, or replaces the row with its `id`. */
export function prepareUpsert<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
): (row: Table["$inferSelect"]) => void {
  const columns = Object.entries(getTableColumns(table));
  const placeholders = Object.fromEntries(columns.map(([key]) => [key, sql.placeholder(key)]));
  const insertedValues = Object.fromEntries(
    columns.map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  const statement = database
    .insert<SQLiteTable>(table)
    .values(placeholders as SQLiteInsertValue<SQLiteTable>)
    .onConflictDoUpdate({ target: table.id, set: insertedValues })
    .prepare();
  return (row) => {
    statement.run(row);
  };
}
