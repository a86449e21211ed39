/** The `updatedAt` of seeded and migrated records, which lose against every edit. */
export const EPOCH_TIMESTAMP = toTimestamp(0);

export function toTimestamp(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

/** A user's edit is at least 1 s after the previous version, so a slow clock cannot lose it. */
export function computeUserEditTimestamp(previousUpdatedAt: string, now: number): string {
  return toTimestamp(Math.max(now, Date.parse(previousUpdatedAt) + 1_000));
}

/** An automatic edit adds only 1 ms, so it cannot overwrite a user's edit from another device. */
export function computeAutomaticEditTimestamp(previousUpdatedAt: string): string {
  return toTimestamp(Date.parse(previousUpdatedAt) + 1);
}
