import { sql } from "drizzle-orm";

import { createEmitter, type Unsubscribe } from "@/lib/createEmitter";

import type { Database } from "./Database";
import type { List, Place, SyncEntity } from "./records";
import { syncRecordsTable } from "./schema";

/** What one committed transaction wrote. Deleted records appear with `deletedAt` set. */
export interface JournalChange {
  places: Place[];
  lists: List[];
  photoIds: string[];
  hasPendingRecords: boolean;
}

export interface WriteOptions {
  /** False for a record that the server already has. The default is true. */
  isPending?: boolean;
}

export interface WriteScope {
  /**
   * Runs the synchronous `work` in one transaction, then notifies subscribers once.
   * A nested call joins the outer transaction, so its error must reach the outer call.
   */
  transact<Result>(work: (change: JournalChange) => Result): Result;
  /** Queues a record for the next push, in the transaction that writes it. */
  markPending(entity: SyncEntity, recordId: string): void;
  subscribe(listener: (change: JournalChange) => void): Unsubscribe;
  /** Returns the number of transactions committed since launch. */
  getChangeCount(): number;
}

export function createWriteScope(database: Database): WriteScope {
  const changes = createEmitter<JournalChange>();
  let openChange: JournalChange | null = null;
  let changeCount = 0;

  const upsertPendingRecord = database
    .insert(syncRecordsTable)
    .values({
      entity: sql.placeholder("entity"),
      recordId: sql.placeholder("recordId"),
      pending: true,
    })
    .onConflictDoUpdate({
      target: [syncRecordsTable.entity, syncRecordsTable.recordId],
      set: { pending: true, rejectionReason: null },
    })
    .prepare();

  function transact<Result>(work: (change: JournalChange) => Result): Result {
    if (openChange) return work(openChange);

    const change: JournalChange = { places: [], lists: [], photoIds: [], hasPendingRecords: false };
    let result: Result;
    openChange = change;
    try {
      result = database.transaction(() => work(change));
    } finally {
      openChange = null;
    }
    changeCount += 1;
    changes.emit(change);
    return result;
  }

  function markPending(entity: SyncEntity, recordId: string): void {
    transact((change) => {
      upsertPendingRecord.run({ entity, recordId });
      change.hasPendingRecords = true;
    });
  }

  return { transact, markPending, subscribe: changes.subscribe, getChangeCount: () => changeCount };
}
