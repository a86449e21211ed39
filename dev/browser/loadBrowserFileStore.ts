import { fromByteArray, toByteArray } from "base64-js";
import { createStore, del, entries, set } from "idb-keyval";

import type { FileStore } from "@/services/FileStore";

import { applyStorageFault } from "./storageFault";

export const FILE_DATABASE = createStore("roamink-files", "files");

/** Keeps files as blobs in IndexedDB, with an in-memory index for the synchronous methods. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const blobs = new Map(await entries<string, Blob>(FILE_DATABASE));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at ${path}`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await applyStorageFault();
    await set(path, blob, FILE_DATABASE);
    blobs.set(path, blob);
  }

  async function readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(await getBlob(path).arrayBuffer());
  }

  function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return writeBlob(path, new Blob([new Uint8Array(bytes)]));
  }

  function remove(path: string): void {
    blobs.delete(path);
    void del(path, FILE_DATABASE);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path) ?? new Blob();
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    exists: (path) => blobs.has(path),
    readBytes,
    readBase64: async (path) => fromByteArray(await readBytes(path)),
    writeBytes,
    writeBase64: (path, base64) => writeBytes(path, toByteArray(base64)),
    copyFromUri: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    async move(sourcePath, path) {
      await writeBlob(path, getBlob(sourcePath));
      remove(sourcePath);
    },
    remove,
    listFiles: (directory) =>
      [...blobs.keys()].filter((path) => path.slice(0, path.lastIndexOf("/")) === directory),
    getFreeByteCount: () => Infinity,
  };
}
