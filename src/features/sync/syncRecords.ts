import { hasErrorCode } from "@/api/ApiError";
import { toTimestamp } from "@/db/timestamps";

import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { reconcilePhotos } from "./reconcilePhotos";
import type { SyncContext } from "./SyncContext";

/** Pushes and pulls places, lists and photo records. An interruption at any point is safe. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { services, stores } = context.runtime;
  try {
    await exchangeRecords(context);
  } catch (error) {
    if (!hasErrorCode(error, "change_tag_expired")) throw error;
    await context.yieldControl();
    await stores.sync.update({ changeTag: null });
    await exchangeRecords(context);
  }
  reconcilePhotos(context);
  await stores.settings.update({ lastSyncAt: toTimestamp(services.clock.now()) });
}

async function exchangeRecords(context: SyncContext): Promise<void> {
  // Only a cursor reveals that the server lost a push, so no push precedes the first cursor.
  if (context.runtime.stores.sync.getState().changeTag === null) await pullChanges(context);
  await pushChanges(context);
  await pullChanges(context);
}
