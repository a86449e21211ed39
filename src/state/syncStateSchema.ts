import { z } from "zod";

/** The sync queue's state. The pending flags are in SQLite and the token is in secure storage. */
export const syncStateSchema = z.object({
  /** The journal that this phone last synced with. It outlives a sign-out. */
  journalId: z.string().nullable().default(null),
  /** The pull cursor. */
  changeTag: z.string().nullable().default(null),
  /** The number of consecutive failed runs. */
  failureCount: z.number().default(0),
  /** Milliseconds since the Unix epoch, or null when the last run succeeded. */
  nextRetryAt: z.number().nullable().default(null),
});

export type SyncState = z.infer<typeof syncStateSchema>;
