import {
  READ_CHUNK_BYTE_COUNT,
  type DocumentExchange,
  type PickedDocument,
} from "@/services/DocumentExchange";

export interface FakeDocumentExchange extends DocumentExchange {
  sharedDocuments: { fileName: string; mimeType: string; text: string }[];
  /** The file that the picker returns. Null is a cancelled picker. */
  pickedText: string | null;
  writeError: Error | null;
}

export function createPickedDocument(
  text: string,
  chunkByteCount = READ_CHUNK_BYTE_COUNT,
): PickedDocument {
  const bytes = new TextEncoder().encode(text);
  return {
    byteCount: bytes.length,
    async read(handleChunk) {
      for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
        await handleChunk(bytes.subarray(offset, offset + chunkByteCount));
      }
    },
    release() {},
  };
}

export function createFakeDocumentExchange(): FakeDocumentExchange {
  const exchange: FakeDocumentExchange = {
    sharedDocuments: [],
    pickedText: null,
    writeError: null,
    async write(fileName, writeContent) {
      let text = "";
      await writeContent((part) => {
        if (exchange.writeError) throw exchange.writeError;
        text += part;
      });
      return {
        fileName,
        byteCount: new TextEncoder().encode(text).length,
        share: async (mimeType) => void exchange.sharedDocuments.push({ fileName, mimeType, text }),
      };
    },
    pick: async () =>
      exchange.pickedText === null ? null : createPickedDocument(exchange.pickedText),
    removeExpiredFiles() {},
  };
  return exchange;
}
