export type BackupErrorReason =
  "notBackup" | "export" | "newerVersion" | "truncated" | "damaged" | "tooLarge";

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
    this.name = "BackupError";
  }
}
