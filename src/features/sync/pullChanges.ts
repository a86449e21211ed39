import type { JournalRecord } from "@/api/syncSchemas";
import type { Journal } from "@/db/createJournal";
import { requeueAllRecords } from "@/db/syncQueue";
import { requeueAllThumbnails } from "@/db/thumbnailQueue";

import { isPhotoRecord, mergeRecords } from "./mergeRecords";
import type { SyncContext } from "./SyncContext";

// A transaction blocks the UI thread, so a page is committed in several.
const RECORDS_PER_TRANSACTION = 100;

/** Pulls to the end of the journal's history. The cursor advances after a page is committed. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { journal, services, stores } = context.runtime;
  let completedCount = 0;
  let hasMore = true;

  while (hasMore) {
    const since = stores.sync.getState().changeTag;
    const page = await services.syncApi.pullRecords(context.token, since);
    await context.yieldControl();
    if (since === null) requeueJournal(journal);

    for (let start = 0; start < page.records.length; start += RECORDS_PER_TRANSACTION) {
      const records = page.records.slice(start, start + RECORDS_PER_TRANSACTION);
      completedCount += journal.transact(() => {
        requeueRecreatedThumbnails(journal, records);
        return mergeRecords(context, records, page.changeTag);
      });
      if (completedCount > 0) context.reportProgress({ phase: "pulling", completedCount });
      await context.yieldControl();
    }

    if (page.changeTag !== since) await stores.sync.update({ changeTag: page.changeTag });
    hasMore = page.hasMore;
  }
}

/** Without a cursor nothing is known to be on the server, whatever an earlier pull marked. */
function requeueJournal(journal: Journal): void {
  journal.transact(() => {
    requeueAllRecords(journal.database);
    requeueAllThumbnails(journal.database);
  });
}

/**
 * A photo record is pulled once, before its thumbnail is transferred. If it comes again, the
 * server purged the photo and a push created it anew, without a thumbnail.
 */
function requeueRecreatedThumbnails(journal: Journal, records: JournalRecord[]): void {
  const photos = journal.photos
    .findByIds(records.filter(isPhotoRecord).map(({ id }) => id))
    .filter(({ thumbnailState }) => thumbnailState === "synced")
    .map((photo) => ({ ...photo, thumbnailState: "pendingUpload" as const }));
  journal.photos.write(photos, { isPending: false });
}
