import type { JsonPosition } from "./createJsonSplitter";

export type BackupErrorReason =
  "notBackup" | "export" | "newerVersion" | "truncated" | "damaged" | "tooLarge";

/** Where a backup is damaged. */
export interface DamageLocation extends JsonPosition {
  /** The record, when its JSON could be parsed. */
  value?: unknown;
  /** The key of the record's first invalid field. */
  field?: PropertyKey;
}

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    readonly location?: DamageLocation,
  ) {
    super(message);
    this.name = "BackupError";
  }
}
