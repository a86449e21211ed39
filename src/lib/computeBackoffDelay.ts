const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns an exponential delay in milliseconds, with jitter, after `failureCount` (≥ 1) failures. */
export function computeBackoffDelay(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return ceiling / 2 + (Math.random() * ceiling) / 2;
}
