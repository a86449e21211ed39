import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A migrated Drizzle database on any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<"sync", unknown>;
