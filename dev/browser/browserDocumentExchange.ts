import {
  READ_CHUNK_BYTE_COUNT,
  type DocumentExchange,
  type PickedDocument,
} from "@/services/DocumentExchange";

import { applyStorageFault } from "./storageFault";

function toPickedDocument(file: File): PickedDocument {
  return {
    byteCount: file.size,
    async read(handleChunk) {
      for (let offset = 0; offset < file.size; offset += READ_CHUNK_BYTE_COUNT) {
        const slice = file.slice(offset, offset + READ_CHUNK_BYTE_COUNT);
        await handleChunk(new Uint8Array(await slice.arrayBuffer()));
        await applyStorageFault();
      }
    },
    release() {},
  };
}

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserDocumentExchange: DocumentExchange = {
  async write(fileName, writeContent) {
    const parts: string[] = [];
    await writeContent((text) => void parts.push(text));
    await applyStorageFault();
    const blob = new Blob(parts);
    return {
      fileName,
      byteCount: blob.size,
      async share(mimeType) {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob([blob], { type: mimeType }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
      },
    };
  },

  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.onchange = () => resolve(input.files?.[0] ? toPickedDocument(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  removeExpiredFiles() {},
};
