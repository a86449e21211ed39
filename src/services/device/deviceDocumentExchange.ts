import { millisecondsInHour } from "date-fns/constants";
import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import {
  READ_CHUNK_BYTE_COUNT,
  type DocumentExchange,
  type PickedDocument,
} from "../DocumentExchange";

// A shared file must outlive `shareAsync`: on Android the receiving app can read it in the
// background, and on iOS the promise also resolves when the user backs out of one activity.
const TEMPORARY_FILE_LIFETIME_MS = millisecondsInHour;

function prepareTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, "documents");
  directory.create({ idempotent: true });
  return directory;
}

function removeFile(file: File): void {
  if (file.exists) file.delete();
}

function toPickedDocument(pickedFile: File): PickedDocument {
  const localFile = new File(prepareTemporaryDirectory(), randomUUID());
  // The iOS picker returns a copy. Android's returns the user's own file, as a content:// URI.
  const isCopy = pickedFile.uri.startsWith("file:");

  return {
    byteCount: pickedFile.size,
    async read(handleChunk) {
      // A handle on a content:// URI cannot read a cloud provider's pipe, and loses its file
      // descriptor at the next garbage collection.
      await (isCopy ? new File(pickedFile.uri).move(localFile) : pickedFile.copy(localFile));
      const handle = localFile.open(FileMode.ReadOnly);
      try {
        let chunk = handle.readBytes(READ_CHUNK_BYTE_COUNT);
        while (chunk.length > 0) {
          await handleChunk(chunk);
          chunk = handle.readBytes(READ_CHUNK_BYTE_COUNT);
        }
      } finally {
        handle.close();
      }
    },
    release() {
      removeFile(localFile);
      if (isCopy) removeFile(pickedFile);
    },
  };
}

export const deviceDocumentExchange: DocumentExchange = {
  async write(fileName, writeContent) {
    const file = new File(prepareTemporaryDirectory(), fileName);
    file.create({ overwrite: true });
    const encoder = new TextEncoder();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((text) => handle.writeBytes(encoder.encode(text)));
    } catch (error) {
      removeFile(file);
      throw error;
    } finally {
      handle.close();
    }
    return {
      fileName,
      byteCount: file.size,
      share: (mimeType) => shareAsync(file.uri, { mimeType }),
    };
  },

  async pick() {
    // There is no type filter, because Android providers report JSON under several MIME types.
    const { result } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    return result && toPickedDocument(result);
  },

  removeExpiredFiles() {
    const expiryTime = Date.now() - TEMPORARY_FILE_LIFETIME_MS;
    for (const entry of prepareTemporaryDirectory().list()) {
      if (entry instanceof File && (entry.lastModified ?? 0) < expiryTime) entry.delete();
    }
  },
};
