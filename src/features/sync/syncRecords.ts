import { hasErrorCode } from "@/api/ApiError";
import { requeueAllRecords } from "@/db/syncQueue";
import { requeueAllThumbnails } from "@/db/thumbnailQueue";
import { toTimestamp } from "@/db/timestamps";
import type { Runtime } from "@/state/createRuntime";

import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { reconcilePhotos } from "./reconcilePhotos";
import type { SyncContext } from "./SyncContext";

/** Brings places, lists and photo records into step with the server. It can be cut off anywhere. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { services, stores } = context.runtime;
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!hasErrorCode(error, "change_tag_expired")) throw error;
    await context.yieldControl();
    await resetSyncQueue(context.runtime);
    await exchangeRecords(context);
  }
  reconcilePhotos(context);
  await stores.settings.update({ lastSyncAt: toTimestamp(services.clock.now()) });
}

/** Forgets what the server is known to hold. The cursor goes last, so a crash repeats the reset. */
export async function resetSyncQueue({ journal, stores }: Runtime): Promise<void> {
  journal.transact(() => {
    requeueAllRecords(journal.database);
    requeueAllThumbnails(journal.database);
  });
  await stores.sync.update({ changeTag: null });
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  // Only a cursor reveals that the server lost a push, so no push precedes the first cursor.
  if (context.runtime.stores.sync.getState().changeTag === null) await pullChanges(context);
  await pushChanges(context);
  await pullChanges(context);
}
