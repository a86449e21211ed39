import { ApiError, isAccessDenied } from "@/api/ApiError";
import { clearRejections } from "@/db/syncQueue";
import { computeBackoffDelay } from "@/lib/computeBackoffDelay";
import type { Unsubscribe } from "@/lib/createEmitter";
import type { Runtime } from "@/state/createRuntime";
import type { SyncState } from "@/state/syncStateSchema";

import { createThumbnailQueue } from "./createThumbnailQueue";
import type { SyncContext, SyncProgress } from "./SyncContext";
import { syncRecords } from "./syncRecords";

// Collects a burst of writes, such as a save and its geocode result, into one run.
export const WRITE_DELAY_MS = 500;

export interface EngineStatus {
  /** Null while no run is in progress. */
  progress: SyncProgress | null;
  /** Why the last run failed: the server or the network, or this phone's storage. */
  failure: "unreachable" | "storage" | null;
}

export interface SyncEngine {
  /** Also retries refused records. Resolves when the engine is idle, and never rejects. */
  syncNow(): Promise<void>;
  stop(): void;
}

interface EngineOptions {
  runtime: Runtime;
  token: string;
  onStatusChange(changes: Partial<EngineStatus>): void;
  onAccessDenied(): void;
}

/** Syncs now, and then on foreground, on reconnect, after a write and on a live update. */
export function startSyncEngine(options: EngineOptions): SyncEngine {
  const { runtime, token, onStatusChange } = options;
  const { journal, services, stores } = runtime;
  let activeLoop: Promise<void> | null = null;
  let isRunQueued = false;
  let shouldRetryRejections = false;
  let isStopped = false;
  let retryAfterTime = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe | undefined;

  const context: SyncContext = {
    runtime,
    token,
    photoDropTimes: new Map(),
    async yieldControl() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (isStopped) throw new Error("The sync engine has stopped");
    },
    reportProgress: (progress) => reportStatus({ progress }),
  };
  const thumbnails = createThumbnailQueue(context);

  function reportStatus(changes: Partial<EngineStatus>): void {
    if (!isStopped) onStatusChange(changes);
  }

  /** Starts a run, or queues one behind the run in progress. */
  function requestRun(): Promise<void> {
    isRunQueued = true;
    activeLoop ??= runWhileQueued();
    return activeLoop;
  }

  async function runWhileQueued(): Promise<void> {
    reportStatus({ progress: { phase: "checking" } });
    while (isRunQueued && !isStopped) await runOnce().catch(handleFailure);
    activeLoop = null;
    reportStatus({ progress: null });
  }

  async function runOnce(): Promise<void> {
    await context.yieldControl();
    isRunQueued = false;
    retryAfterTime = 0;
    clearTimeout(retryTimer);
    if (shouldRetryRejections) {
      shouldRetryRejections = false;
      journal.transact(() => clearRejections(journal.database));
    }

    await syncRecords(context);
    // A queued run interrupts the thumbnails, so an edit never waits for thousands of them.
    await thumbnails.drain(() => isRunQueued);

    reportStatus({ failure: null });
    if (stores.sync.getState().failureCount > 0) {
      saveBackoff({ failureCount: 0, nextRetryAt: null });
    }
    scheduleRetry(thumbnails.getNextRetryTime());
  }

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    if (isAccessDenied(error)) {
      stop();
      options.onAccessDenied();
      return;
    }
    const apiError = error instanceof ApiError ? error : null;
    const failureCount = stores.sync.getState().failureCount + 1;
    const now = services.clock.now();
    retryAfterTime = apiError?.retryAfterMs ? now + apiError.retryAfterMs : 0;
    const nextRetryAt = Math.max(now + computeBackoffDelay(failureCount), retryAfterTime);
    reportStatus({ failure: apiError ? "unreachable" : "storage" });
    saveBackoff({ failureCount, nextRetryAt });
    scheduleRetry(nextRetryAt);
  }

  function saveBackoff(backoff: Pick<SyncState, "failureCount" | "nextRetryAt">): void {
    // The store applies the values even when a full disk keeps it from persisting them.
    stores.sync.update(backoff).catch(() => undefined);
  }

  function scheduleRetry(time: number | null): void {
    if (time === null || isStopped) return;
    retryTimer = setTimeout(requestRun, time - services.clock.now());
  }

  function scheduleRunAfterWrite(): void {
    // During a backoff, the scheduled retry pushes the write.
    if (stores.sync.getState().nextRetryAt !== null && !activeLoop) return;
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      void requestRun();
    }, WRITE_DELAY_MS);
  }

  function runWithoutBackoff(): Promise<void> {
    thumbnails.resetBackoff();
    return requestRun();
  }

  function handleLiveUpdate(): void {
    // During a Retry-After delay, the scheduled retry pulls the change.
    if (services.clock.now() >= retryAfterTime) void requestRun();
  }

  function updateSocket(isOnline: boolean): void {
    closeSocket?.();
    closeSocket = isOnline
      ? services.syncApi.subscribeToChanges(token, handleLiveUpdate)
      : undefined;
  }

  const subscriptions = [
    journal.subscribe(({ hasPendingRecords }) => {
      if (hasPendingRecords) scheduleRunAfterWrite();
    }),
    services.lifecycle.subscribeToForeground(runWithoutBackoff),
    services.network.subscribe((isOnline) => {
      updateSocket(isOnline);
      if (isOnline) void runWithoutBackoff();
    }),
  ];

  function stop(): void {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    updateSocket(false);
    clearTimeout(retryTimer);
    clearTimeout(writeTimer);
  }

  updateSocket(services.network.isOnline());
  void requestRun();

  return {
    syncNow() {
      shouldRetryRejections = true;
      return runWithoutBackoff();
    },
    stop,
  };
}
