import { ApiError } from "@/api/ApiError";
import { findPendingPlaceIds } from "@/db/findPendingPlaceIds";
import { computeBackoffDelay } from "@/lib/computeBackoffDelay";
import type { Runtime } from "@/state/createRuntime";

import { geocodeBatch, needsGeocoding } from "./geocodeBatch";

export const BATCH_SIZE = 100;
const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;

/** Geocodes every live `pending` place, whatever wrote it, until the returned function is called. */
export function startGeocodingQueue({ journal, services }: Runtime): () => void {
  const { geocodingApi, network, lifecycle } = services;
  const queuedIds = new Set(findPendingPlaceIds(journal.database));
  let state: "idle" | "running" | "rateLimited" | "stopped" = "idle";
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(delayMs: number): void {
    clearTimeout(timer);
    if (queuedIds.size > 0) timer = setTimeout(() => void runBatch(), delayMs);
  }

  /** Cuts a backoff short, but never the delay that the server asked for. */
  function resumeQueue(): void {
    if (state === "idle") scheduleBatch(0);
  }

  async function runBatch(): Promise<void> {
    state = "idle";
    if (!network.isOnline()) return;

    state = "running";
    const placeIds = takeFirst(queuedIds, BATCH_SIZE);
    const { retryIds, errors } = await geocodeBatch(journal, geocodingApi, placeIds).catch(
      (databaseError: unknown) => ({ retryIds: placeIds, errors: [databaseError] }),
    );
    retryIds.forEach((id) => queuedIds.add(id));
    scheduleNextBatch(errors);
  }

  function scheduleNextBatch(errors: readonly unknown[]): void {
    if (state === "stopped") return;
    failureCount = errors.length > 0 ? failureCount + 1 : 0;
    const rateLimitDelayMs = findRateLimitDelay(errors);
    state = rateLimitDelayMs === undefined ? "idle" : "rateLimited";
    scheduleBatch(rateLimitDelayMs ?? (failureCount > 0 ? computeBackoffDelay(failureCount) : 0));
  }

  const subscriptions = [
    journal.subscribe(({ places }) => {
      const previousSize = queuedIds.size;
      places.filter(needsGeocoding).forEach(({ id }) => queuedIds.add(id));
      if (queuedIds.size > previousSize) resumeQueue();
    }),
    network.subscribe(() => {
      failureCount = 0;
      resumeQueue();
    }),
    lifecycle.subscribeToForeground(resumeQueue),
  ];
  resumeQueue();

  return () => {
    state = "stopped";
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Removes up to `count` values from `values` and returns them in insertion order. */
function takeFirst(values: Set<string>, count: number): string[] {
  const taken: string[] = [];
  for (const value of values) {
    if (taken.length === count) break;
    taken.push(value);
    values.delete(value);
  }
  return taken;
}

function findRateLimitDelay(errors: readonly unknown[]): number | undefined {
  const rateLimitError = errors.find(
    (error): error is ApiError => error instanceof ApiError && error.code === "rate_limited",
  );
  return rateLimitError && (rateLimitError.retryAfterMs ?? DEFAULT_RATE_LIMIT_DELAY_MS);
}
