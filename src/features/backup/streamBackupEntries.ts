import { JSONParser } from "@streamparser/json";

import type { ReportProgress } from "@/lib/ReportProgress";
import type { PickedDocument } from "@/services/DocumentExchange";

import { BackupError } from "./BackupError";
import {
  assertWithinLimit,
  MAX_BACKUP_BYTE_COUNT,
  MAX_RECORD_BYTE_COUNT,
  RECORD_KINDS,
} from "./backupFormat";

/** A header field, or one element of a record array, with its top-level key. */
export interface BackupEntry {
  key: string;
  value: unknown;
}

const PATHS = [
  ...["format", "version", "createdAt", "counts"].map((key) => `$.${key}`),
  ...RECORD_KINDS.map((kind) => `$.${kind}.*`),
];

// Without a buffer the parser decodes a string in pieces, and drops a U+FEFF that starts a piece.
const STRING_BUFFER_BYTE_COUNT = 64 * 1024;

/** Parses `document` a chunk at a time, and holds no entry after `handleEntry` has resolved. */
export async function streamBackupEntries(
  document: PickedDocument,
  handleEntry: (entry: BackupEntry) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  assertWithinLimit("byteCount", document.byteCount, MAX_BACKUP_BYTE_COUNT);

  const parser = new JSONParser({
    paths: PATHS,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTE_COUNT,
  });
  const entries: BackupEntry[] = [];
  let syntaxError: Error | undefined;
  parser.onValue = ({ key, value, stack }) => {
    entries.push({ key: String(stack[1]?.key ?? key), value });
  };
  parser.onError = (error) => {
    syntaxError ??= error;
  };

  let readByteCount = 0;
  let bufferedByteCount = 0;
  await document.read(async (chunk) => {
    parser.write(chunk);
    readByteCount += chunk.length;
    bufferedByteCount = entries.length > 0 ? 0 : bufferedByteCount + chunk.length;
    for (const entry of entries.splice(0)) await handleEntry(entry);

    if (syntaxError) throw new BackupError("damaged", syntaxError.message);
    if (bufferedByteCount > MAX_RECORD_BYTE_COUNT) {
      throw new BackupError("damaged", `No record ends within ${MAX_RECORD_BYTE_COUNT} bytes`);
    }
    await reportProgress(readByteCount, document.byteCount);
  });

  if (!parser.isEnded) {
    throw new BackupError("truncated", `The JSON text is incomplete at byte ${readByteCount}`);
  }
}
