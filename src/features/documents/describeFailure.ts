import { translate } from "@/locales/translate";
import type { FileStore } from "@/services/FileStore";
import { isStorageFullError } from "@/services/isStorageFullError";

import { BackupError } from "../backup/BackupError";
import { MAX_BACKUP_BYTE_COUNT, MAX_RECORD_COUNTS } from "../backup/backupFormat";
import { describeDamage } from "../backup/describeDamage";

export function describeFailure(files: FileStore, error: unknown): string {
  return `${describeCause(files, error)} ${translate("documents.unchanged")}`;
}

function describeCause(files: FileStore, error: unknown): string {
  if (!(error instanceof BackupError)) {
    const reason = isStorageFullError(files, error) ? "storageFull" : "unknown";
    return translate(`documents.failures.${reason}`);
  }
  return (
    (error.location && describeDamage(error.location)) ??
    translate(`documents.failures.${error.reason}`, {
      placeCount: MAX_RECORD_COUNTS.places,
      listCount: MAX_RECORD_COUNTS.lists,
      gigabyteCount: MAX_BACKUP_BYTE_COUNT / 1e9,
    })
  );
}
