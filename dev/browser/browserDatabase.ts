import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { drizzle } from "drizzle-orm/sql-js";
import { get, set } from "idb-keyval";
import initSqlJs, { type Database as SqlJsConnection } from "sql.js";
import sqlJsUrl from "sql.js/dist/sql-wasm-browser.wasm";

import type { Database } from "@/db/Database";
import migrations from "@/db/migrations/migrations";

const STORAGE_KEY = "database";
const SAVE_DELAY_MS = 250;

let connection: SqlJsConnection | undefined;
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** Copies the in-memory database to IndexedDB. It also runs shortly after every commit. */
export async function saveBrowserDatabase(): Promise<void> {
  clearTimeout(saveTimer);
  if (connection) await set(STORAGE_KEY, connection.export());
}

function scheduleSaveAfterCommit(query: string): void {
  if (query !== "commit") return;
  clearTimeout(saveTimer);
  saveTimer = setTimeout(saveBrowserDatabase, SAVE_DELAY_MS);
}

/** Uses sql.js, because expo-sqlite truncates synchronous results in a browser. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUrl });
  connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const database = drizzle(connection, { logger: { logQuery: scheduleSaveAfterCommit } });
  // This migrator takes the bundled migrations and works with any synchronous driver.
  await migrate(database as unknown as Parameters<typeof migrate>[0], migrations);
  return database;
}
