import type { Unsubscribe } from "@/lib/createEmitter";

export type PhotoPermission = "undetermined" | "granted" | "limited" | "denied";

export interface LibraryAsset {
  /** Valid on this device only. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  creationTime: number | null;
}

/** Unvalidated: a library can deliver strings, NaN, or (0, 0) for a redacted location. */
export interface RawLocation {
  latitude: number | string | null;
  longitude: number | string | null;
}

export interface PickedImage {
  /** A temporary copy, which `release` deletes. */
  uri: string;
  assetId: string | null;
  exifTime: string | null;
  location: RawLocation | null;
  release(): void;
}

/** The length in pixels of a thumbnail's long side. */
export const THUMBNAIL_SIZE = 512;

/** Read-only access to the user's photos. A method that reads a missing asset rejects. */
export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Lets the user add photos to a limited selection. On iOS it resolves before they have. */
  extendLimitedAccess(): Promise<void>;
  openSettings(): Promise<void>;
  /** Calls `listener` when assets are added or removed. It needs permission. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Lists images, newest first, without opening them. */
  listAssets(page: { offset: number; limit: number }): Promise<LibraryAsset[]>;
  /** Returns a URI for an image component or `createThumbnail`. */
  getAssetUri(assetId: string): string;
  readLocation(assetId: string): Promise<RawLocation | null>;
  /** Reads EXIF DateTimeOriginal, `YYYY:MM:DD HH:MM:SS` in local time. It can download the asset. */
  readExifTime(assetId: string): Promise<string | null>;
  /** Returns a URI for `FileStore.copyFromUri`. It can download the asset. */
  resolveOriginalUri(assetId: string): Promise<string>;
  /** Opens the system picker, which needs no permission. Resolves with null when cancelled. */
  pickImage(): Promise<PickedImage | null>;
  /** Returns an upright JPEG without EXIF, at most `THUMBNAIL_SIZE` on its long side. */
  createThumbnail(uri: string): Promise<Uint8Array>;
}
