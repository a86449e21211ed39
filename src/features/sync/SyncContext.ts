import type { Runtime } from "@/state/createRuntime";

export type SyncProgress =
  | { phase: "checking" }
  | { phase: "pulling"; completedCount: number }
  | { phase: "pushing" | "transferringThumbnails"; completedCount: number; totalCount: number };

/** What the steps of a sync run share. It lives as long as one sign-in within one launch. */
export interface SyncContext {
  runtime: Runtime;
  token: string;
  /** The time at which a pulled edit dropped each photo that is not released yet. */
  photoDropTimes: Map<string, number>;
  /**
   * Lets the UI run, and rejects once sync has stopped. A step awaits it between a reply and
   * its writes, so a late reply from one journal cannot mark records as synced with the next.
   */
  yieldControl(): Promise<void>;
  reportProgress(progress: SyncProgress): void;
}
