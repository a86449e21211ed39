import { translate } from "@/locales/translate";
import type { FileStore } from "@/services/FileStore";
import { isStorageFullError } from "@/services/isStorageFullError";

import { BackupError } from "../backup/BackupError";
import { MAX_BACKUP_BYTE_COUNT, MAX_RECORD_COUNTS } from "../backup/backupFormat";

export function describeFailure(files: FileStore, error: unknown): string {
  const deviceReason = isStorageFullError(files, error) ? "storageFull" : "unknown";
  const reason = error instanceof BackupError ? error.reason : deviceReason;
  const cause = translate(`documents.failures.${reason}`, {
    placeCount: MAX_RECORD_COUNTS.places,
    listCount: MAX_RECORD_COUNTS.lists,
    gigabyteCount: MAX_BACKUP_BYTE_COUNT / 1e9,
  });
  return `${cause} ${translate("documents.unchanged")}`;
}
