import { z } from "zod";

/** The sync queue's state. */
export const syncStateSchema = z.object({});

export type SyncState = z.infer<typeof syncStateSchema>;
