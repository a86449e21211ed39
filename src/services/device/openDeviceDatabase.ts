import { drizzle } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { openDatabaseSync } from "expo-sqlite";

import type { Database } from "@/db/Database";
import migrations from "@/db/migrations/migrations";

export async function openDeviceDatabase(): Promise<Database> {
  const connection = openDatabaseSync("roamink.db");
  // WAL commits with one fsync, and FULL keeps a confirmed write through a power loss.
  connection.execSync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  const database = drizzle(connection);
  await migrate(database, migrations);
  return database;
}
