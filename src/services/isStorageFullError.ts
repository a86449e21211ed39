import type { FileStore } from "./FileStore";

const STORAGE_FULL_MESSAGE = /ENOSPC|No space left|SQLITE_FULL|disk is full/i;
const MIN_FREE_BYTE_COUNT = 20_000_000;

/** Android and SQLite name the cause. iOS localises its message, so the free space decides there. */
export function isStorageFullError(files: FileStore, error: unknown): boolean {
  return STORAGE_FULL_MESSAGE.test(String(error)) || files.getFreeByteCount() < MIN_FREE_BYTE_COUNT;
}
