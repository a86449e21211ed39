import type { JournalRecord, PushResult } from "@/api/syncSchemas";
import type { Journal } from "@/db/createJournal";
import { countPendingChanges, markRejected, markSynced } from "@/db/syncQueue";

import { indexById } from "./indexById";
import { isPhotoRecord, mergeRecords } from "./mergeRecords";
import { readPushBatch } from "./readPushBatch";
import type { SyncContext } from "./SyncContext";

/** Pushes batches until only the records that the server refused are pending. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { journal, services } = context.runtime;
  let completedCount = 0;

  for (let batch = readPushBatch(journal); batch.length > 0; batch = readPushBatch(journal)) {
    const totalCount = completedCount + countPendingChanges(journal.database);
    if (totalCount > 0) context.reportProgress({ phase: "pushing", completedCount, totalCount });

    const results = await services.syncApi.pushRecords(context.token, batch);
    await context.yieldControl();
    applyResults(context, batch, results);
    completedCount += batch.filter((record) => !isPhotoRecord(record)).length;
    await context.yieldControl();
  }
}

function applyResults(context: SyncContext, batch: JournalRecord[], results: PushResult[]): void {
  const { journal } = context.runtime;
  journal.transact(() => {
    const isCurrent = createVersionCheck(journal, batch);
    const acceptedRecords: JournalRecord[] = [];
    const storedRecords: JournalRecord[] = [];

    batch.forEach((record, index) => {
      const result = results[index];
      if (result?.status === "stale") storedRecords.push(result.record);
      // A record that was edited while its push was in flight stays pending.
      if (!isCurrent(record)) return;
      if (result?.status === "accepted") acceptedRecords.push(record);
      if (result?.status === "invalid") markRejected(journal.database, record, result.reason);
    });

    markSynced(journal.database, acceptedRecords, null);
    mergeRecords(context, storedRecords, null);
  });
}

/** Returns a predicate that tells whether the journal still holds a pushed record's version. */
function createVersionCheck(
  journal: Journal,
  batch: JournalRecord[],
): (record: JournalRecord) => boolean {
  const ids = batch.map(({ id }) => id);
  const rows = {
    place: indexById(journal.places.findByIds(ids)),
    list: indexById(journal.lists.findAll()),
    photo: indexById(journal.photos.findByIds(ids)),
  };
  return (record) =>
    isPhotoRecord(record)
      ? rows.photo.has(record.id)
      : rows[record.entity].get(record.id)?.updatedAt === record.updatedAt;
}
