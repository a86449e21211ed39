import { Asset } from "expo-media-library";
import { getAssetInfoAsync, type AssetInfo } from "expo-media-library/legacy";

import type { PhotoLibrary } from "../PhotoLibrary";

/**
 * An asset's id is its PhotoKit local identifier or its MediaStore row id. The image picker
 * reports that form, whereas expo-media-library reports a URI.
 */
export interface AssetReader extends Pick<
  PhotoLibrary,
  "getAssetUri" | "readLocation" | "readExifTime" | "resolveOriginalUri"
> {
  getAssetId(assetUri: string): string;
}

interface ExifTags {
  DateTimeOriginal?: string;
}

const PHOTO_KIT_PREFIX = "ph://";
const MEDIA_STORE_PREFIX = "content://media/external/images/media/";

export const iosAssetReader: AssetReader = {
  getAssetId: (assetUri) => assetUri.slice(PHOTO_KIT_PREFIX.length),
  getAssetUri: (assetId) => PHOTO_KIT_PREFIX + assetId,
  // This is the library's own location, which the user can set without changing the file's EXIF.
  readLocation: (assetId) => new Asset(PHOTO_KIT_PREFIX + assetId).getLocation(),
  async readExifTime(assetId) {
    const properties = await new Asset(PHOTO_KIT_PREFIX + assetId).getExif();
    const tags: ExifTags | undefined = properties["{Exif}"];
    return tags?.DateTimeOriginal ?? null;
  },
  resolveOriginalUri: (assetId) => new Asset(PHOTO_KIT_PREFIX + assetId).getUri(),
};

export const androidAssetReader: AssetReader = {
  getAssetId: (assetUri) => assetUri.slice(assetUri.lastIndexOf("/") + 1),
  getAssetUri: (assetId) => MEDIA_STORE_PREFIX + assetId,
  readLocation: async (assetId) => (await readAndroidAssetInfo(assetId)).location ?? null,
  async readExifTime(assetId) {
    const tags: ExifTags | undefined = (await readAndroidAssetInfo(assetId)).exif;
    return tags?.DateTimeOriginal ?? null;
  },
  resolveOriginalUri: async (assetId) => MEDIA_STORE_PREFIX + assetId,
};

/** Only the legacy API calls `setRequireOriginal`, without which Android can redact the location. */
async function readAndroidAssetInfo(assetId: string): Promise<AssetInfo> {
  const info: AssetInfo | null = await getAssetInfoAsync(assetId);
  if (!info) throw new Error(`No library asset has id ${assetId}`);
  return info;
}
