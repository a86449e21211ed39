import { and, count, eq, isNotNull, isNull, ne, sql } from "drizzle-orm";

import type { Database } from "./Database";
import type { SyncEntity } from "./records";
import { listsTable, photosTable, placesTable, syncRecordsTable } from "./schema";

export interface RecordKey {
  entity: SyncEntity;
  id: string;
}

const ENTITY_TABLES = { list: listsTable, place: placesTable, photo: photosTable };

const isPending = eq(syncRecordsTable.pending, true);
const isPushable = and(isPending, isNull(syncRecordsTable.rejectionReason));

/** Returns pending records that the server has not refused, oldest first. */
export function findPushableKeys(database: Database, limit: number): RecordKey[] {
  return database
    .select({ entity: syncRecordsTable.entity, id: syncRecordsTable.recordId })
    .from(syncRecordsTable)
    .where(isPushable)
    .orderBy(sql`rowid`)
    .limit(limit)
    .all();
}

/** Counts pending places and lists. A photo's record travels with its place. */
export function countPendingChanges(database: Database): number {
  const row = database
    .select({ changeCount: count() })
    .from(syncRecordsTable)
    .where(and(isPushable, ne(syncRecordsTable.entity, "photo")))
    .get();
  return row?.changeCount ?? 0;
}

/** Records that the server holds these versions; `changeTag` is that of the page they came in. */
export function markSynced(
  database: Database,
  keys: readonly RecordKey[],
  changeTag: string | null,
): void {
  if (keys.length === 0) return;
  const pairs = JSON.stringify(keys.map(({ entity, id }) => [entity, id]));
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  database.run(sql`
    insert into ${syncRecordsTable} (entity, record_id, change_tag, pending)
    select value ->> 0, value ->> 1, ${changeTag}, 0 from json_each(${pairs}) where true
    on conflict (entity, record_id) do update
    set pending = 0, rejection_reason = null, change_tag = coalesce(excluded.change_tag, change_tag)
  `);
}

/** Keeps the record pending but out of pushes, until its next write or `clearRejections`. */
export function markRejected(database: Database, { entity, id }: RecordKey, reason: string): void {
  database
    .insert(syncRecordsTable)
    .values({ entity, recordId: id, pending: true, rejectionReason: reason })
    .onConflictDoUpdate({
      target: [syncRecordsTable.entity, syncRecordsTable.recordId],
      set: { pending: true, rejectionReason: reason },
    })
    .run();
}

export function clearRejections(database: Database): void {
  database
    .update(syncRecordsTable)
    .set({ rejectionReason: null })
    .where(and(isPending, isNotNull(syncRecordsTable.rejectionReason)))
    .run();
}

/** Marks every list, place and photo as pending, deleted ones included. */
export function requeueAllRecords(database: Database): void {
  database.delete(syncRecordsTable).run();
  for (const [entity, table] of Object.entries(ENTITY_TABLES)) {
    database.run(sql`
      insert into ${syncRecordsTable} (entity, record_id, pending)
      select ${entity}, id, 1 from ${table}
    `);
  }
}
