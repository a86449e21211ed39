import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import type { Database } from "@/db/Database";
import migrations from "@/db/migrations/migrations";

export async function openDeviceDatabase(): Promise<Database> {
  const connection = openDatabaseSync("roamink.db");
  // WAL commits with one fsync, and FULL keeps a confirmed write through a power loss.
  connection.execSync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  const database = drizzle(withStatementCache(connection));
  await migrate(database, migrations);
  return database;
}

/**
 * Drizzle prepares a statement for every query, `begin` and `commit`, and finalises none. Nor does
 * expo-sqlite on garbage collection, so each would hold native memory until the app exits.
 */
function withStatementCache(connection: SQLiteDatabase): SQLiteDatabase {
  const statementsBySource = new Map<string, SQLiteStatement>();

  function prepareSync(source: string): SQLiteStatement {
    const statement = statementsBySource.get(source) ?? connection.prepareSync(source);
    statementsBySource.set(source, statement);
    return statement;
  }

  return Object.assign(Object.create(connection), { prepareSync });
}
