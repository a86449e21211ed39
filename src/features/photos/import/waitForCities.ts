import type { Runtime } from "@/state/createRuntime";

/** The wait ends when the geocoding queue has delivered nothing for this long. */
export const GEOCODING_STALL_TIMEOUT_MS = 6_000;

/** Resolves when the places are geocoded, or when that is not going to happen soon. */
export function waitForCities(
  { journal, services }: Runtime,
  placeIds: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  const pendingIds = new Set(
    journal.places
      .findByIds(placeIds)
      .filter(({ geocodeState }) => geocodeState === "pending")
      .map(({ id }) => id),
  );
  if (pendingIds.size === 0 || signal.aborted || !services.network.isOnline()) {
    return Promise.resolve();
  }

  return new Promise((resolve) => {
    let timer = setTimeout(finishWaiting, GEOCODING_STALL_TIMEOUT_MS);

    const unsubscribe = journal.subscribe(({ places }) => {
      const previousSize = pendingIds.size;
      for (const { id, geocodeState } of places) {
        if (geocodeState !== "pending") pendingIds.delete(id);
      }
      if (pendingIds.size === 0) return finishWaiting();
      if (pendingIds.size === previousSize) return;
      clearTimeout(timer);
      timer = setTimeout(finishWaiting, GEOCODING_STALL_TIMEOUT_MS);
    });
    signal.addEventListener("abort", finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
