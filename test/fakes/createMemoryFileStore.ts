import { posix } from "node:path";

import type { FileStore } from "@/services/FileStore";

export interface MemoryFileStore extends FileStore {
  /** Files outside the document directory, by URI, which `copyFromUri` reads. */
  externalFiles: Map<string, Uint8Array>;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const externalFiles = new Map<string, Uint8Array>();

  function getBytes(source: Map<string, Uint8Array>, key: string): Uint8Array {
    const bytes = source.get(key);
    if (!bytes) throw new Error(`No file at ${key}`);
    return bytes;
  }

  return {
    externalFiles,
    getUri: (path) => `file:///documents/${path}`,
    exists: (path) => files.has(path),
    readBytes: async (path) => getBytes(files, path),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    copyFromUri: async (sourceUri, path) =>
      void files.set(path, getBytes(externalFiles, sourceUri)),
    async move(sourcePath, path) {
      files.set(path, getBytes(files, sourcePath));
      files.delete(sourcePath);
    },
    remove: (path) => void files.delete(path),
    listFiles: (directory) => [...files.keys()].filter((path) => posix.dirname(path) === directory),
  };
}
