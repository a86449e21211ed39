import type { ReportProgress } from "@/lib/ReportProgress";
import type { PickedDocument } from "@/services/DocumentExchange";

import { BackupError } from "./BackupError";
import {
  assertWithinLimit,
  BACKUP_FORMAT_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_RECORD_LENGTH,
} from "./backupFormat";
import { createJsonSplitter, type JsonPosition } from "./createJsonSplitter";

/** A header value, or one element of a record array, with its top-level key. */
export interface BackupEntry extends JsonPosition {
  value: unknown;
}

const BACKUP_END_PATTERN = /\]\s*\}\s*$/;

/** Parses `document` a chunk at a time, and holds no entry after `handleEntry` has resolved. */
export async function streamBackupEntries(
  document: PickedDocument,
  handleEntry: (entry: BackupEntry) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  assertWithinLimit("byteCount", document.byteCount, MAX_BACKUP_BYTE_COUNT);

  const decoder = new TextDecoder("utf-8", { fatal: true });
  const splitter = createJsonSplitter();
  let readByteCount = 0;

  function createDamageError(message: string): BackupError {
    const { key, elementIndex } = splitter.getPendingFragment();
    return new BackupError("damaged", message, { key, elementIndex });
  }

  function decodeChunk(chunk: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new BackupError("damaged", `Invalid UTF-8 after byte ${readByteCount}`);
    }
  }

  await document.read(async (chunk) => {
    try {
      for (const { json, ...position } of splitter.split(decodeChunk(chunk))) {
        await handleEntry({ ...position, value: JSON.parse(json) });
      }
    } catch (error) {
      throw error instanceof SyntaxError ? createDamageError(error.message) : error;
    }
    if (splitter.getPendingFragment().json.length > MAX_RECORD_LENGTH) {
      throw createDamageError(`No record ends within ${MAX_RECORD_LENGTH} characters`);
    }
    readByteCount += chunk.length;
    await reportProgress(readByteCount, document.byteCount);
  });

  if (splitter.hasEnded()) return;
  const { key, elementIndex, json } = splitter.getPendingFragment();
  // The format name still identifies the file when the cut removed the comma after it.
  if (json.trim() === JSON.stringify(BACKUP_FORMAT_NAME)) {
    await handleEntry({ key, elementIndex, value: BACKUP_FORMAT_NAME });
  }
  // After a lost quote or bracket, the rest of a complete file is one unfinished record.
  if (BACKUP_END_PATTERN.test(json)) {
    throw createDamageError("A quote or bracket is unbalanced");
  }
  throw new BackupError("truncated", `The JSON text is incomplete at byte ${readByteCount}`);
}
