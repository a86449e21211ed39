import { findDownloadablePhotoIds, findUploadablePhotoIds } from "@/db/thumbnailQueue";
import { computeBackoffDelay } from "@/lib/computeBackoffDelay";

import type { SyncContext } from "./SyncContext";
import { transferThumbnail } from "./transferThumbnail";

const CONCURRENT_TRANSFER_COUNT = 4;

export interface ThumbnailQueue {
  /** Uploads, then downloads, every thumbnail that is due, until `shouldPause` returns true. */
  drain(shouldPause: () => boolean): Promise<void>;
  /**
   * Returns the time at which all deferred thumbnails with the fewest failures are due, or null.
   * The earliest single time would start one run for each thumbnail.
   */
  getNextRetryTime(): number | null;
  resetBackoff(): void;
}

/** Each photo has its own backoff, so one that keeps failing cannot hold up the others. */
export function createThumbnailQueue(context: SyncContext): ThumbnailQueue {
  const { journal, services } = context.runtime;
  const retries = new Map<string, { failureCount: number; retryTime: number }>();
  let completedCount = 0;

  function findDueIds(): string[] {
    const queuedIds = new Set([
      ...findUploadablePhotoIds(journal.database),
      ...findDownloadablePhotoIds(journal.database),
    ]);
    for (const id of retries.keys()) if (!queuedIds.has(id)) retries.delete(id);
    const now = services.clock.now();
    return [...queuedIds].filter((id) => (retries.get(id)?.retryTime ?? now) <= now);
  }

  async function transferWithBackoff(photoId: string): Promise<void> {
    const failureCount = (retries.get(photoId)?.failureCount ?? 0) + 1;
    const retryTime = services.clock.now() + computeBackoffDelay(failureCount);
    retries.set(photoId, { failureCount, retryTime });
    if ((await transferThumbnail(context, photoId)) === "deferred") return;
    retries.delete(photoId);
    completedCount += 1;
  }

  return {
    async drain(shouldPause) {
      const dueIds = findDueIds();
      for (let start = 0; start < dueIds.length; start += CONCURRENT_TRANSFER_COUNT) {
        const totalCount = completedCount + dueIds.length - start;
        context.reportProgress({ phase: "transferringThumbnails", completedCount, totalCount });

        const ids = dueIds.slice(start, start + CONCURRENT_TRANSFER_COUNT);
        // Promise.all would reject while the other transfers are still running.
        const outcomes = await Promise.allSettled(ids.map(transferWithBackoff));
        for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
        await context.yieldControl();
        if (shouldPause()) return;
      }
      completedCount = 0;
    },
    getNextRetryTime() {
      const [nextRetry] = [...retries.values()].sort(
        (first, second) =>
          first.failureCount - second.failureCount || second.retryTime - first.retryTime,
      );
      return nextRetry?.retryTime ?? null;
    },
    resetBackoff: () => retries.clear(),
  };
}
