/** The app's own files. Every path is relative to the document directory. */
export interface FileStore {
  /** Returns a URI that an image component can load. */
  getUri(path: string): string;
  exists(path: string): boolean;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Creates missing directories and replaces an existing file, as do the next three methods. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  move(sourcePath: string, path: string): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(path: string): void;
  /** Returns the paths of the files in `directory`, which must have no subdirectories. */
  listFiles(directory: string): string[];
  getFreeByteCount(): number;
}
