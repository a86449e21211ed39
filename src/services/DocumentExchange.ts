export type WriteText = (text: string) => void;

/** A temporary file that can go to the share sheet. */
export interface OutgoingDocument {
  fileName: string;
  byteCount: number;
  /** Resolves when the share sheet closes. Neither platform says whether the file was saved. */
  share(mimeType: string): Promise<void>;
}

export interface PickedDocument {
  byteCount: number;
  /** Streams the file, once. It stops when `handleChunk` rejects. */
  read(handleChunk: (chunk: Uint8Array) => Promise<void>): Promise<void>;
  /** Removes the app's temporary copy, never the user's file. */
  release(): void;
}

/** Files that leave the app through the share sheet, or enter it through the file picker. */
export interface DocumentExchange {
  /** Streams UTF-8 text to a temporary file, which is removed when `writeContent` rejects. */
  write(
    fileName: string,
    writeContent: (writeText: WriteText) => Promise<void>,
  ): Promise<OutgoingDocument>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
  removeExpiredFiles(): void;
}

export const READ_CHUNK_BYTE_COUNT = 256 * 1024;
