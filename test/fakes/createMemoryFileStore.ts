import { posix } from "node:path";

import type { FileStore } from "@/services/FileStore";

export interface MemoryFileStore extends FileStore {
  /** Files outside the document directory, by URI, which `copyFromUri` reads. */
  externalFiles: Map<string, Uint8Array>;
  /** Lets `writeCount` more writes succeed. Later ones leave an empty file and reject. */
  fillDiskAfter(writeCount: number): void;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, Uint8Array>();
  let remainingWriteCount = Infinity;

  function getBytes(source: Map<string, Uint8Array>, key: string): Uint8Array {
    const bytes = source.get(key);
    if (!bytes) throw new Error(`No file at ${key}`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (remainingWriteCount === 0) {
      files.set(path, new Uint8Array());
      throw new Error(`Writing ${path} failed: ENOSPC (No space left on device)`);
    }
    remainingWriteCount -= 1;
    files.set(path, bytes);
  }

  return {
    externalFiles,
    fillDiskAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    getUri: (path) => `file:///documents/${path}`,
    exists: (path) => files.has(path),
    readBytes: async (path) => getBytes(files, path),
    readBase64: async (path) => Buffer.from(getBytes(files, path)).toString("base64"),
    writeBytes,
    writeBase64: (path, base64) => writeBytes(path, Uint8Array.from(Buffer.from(base64, "base64"))),
    copyFromUri: async (sourceUri, path) => writeBytes(path, getBytes(externalFiles, sourceUri)),
    async move(sourcePath, path) {
      files.set(path, getBytes(files, sourcePath));
      files.delete(sourcePath);
    },
    remove: (path) => void files.delete(path),
    listFiles: (directory) => [...files.keys()].filter((path) => posix.dirname(path) === directory),
    getFreeByteCount: () => (remainingWriteCount === 0 ? 0 : Infinity),
  };
}
