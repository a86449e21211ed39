import {
  addListener,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type MediaLibraryAssetsChangeEvent,
  type PermissionResponse,
} from "expo-media-library";
import { Linking, Platform } from "react-native";

import type { PhotoLibrary, PhotoPermission } from "../PhotoLibrary";
import { androidAssetReader, iosAssetReader, type AssetReader } from "./assetReaders";
import { createDeviceThumbnail } from "./createDeviceThumbnail";
import { pickDeviceImage } from "./pickDeviceImage";

const IS_WRITE_ONLY = false;

export const devicePhotoLibrary: PhotoLibrary = {
  getAssetUri: (assetId) => getAssetReader().getAssetUri(assetId),
  readLocation: (assetId) => getAssetReader().readLocation(assetId),
  readExifTime: (assetId) => getAssetReader().readExifTime(assetId),
  resolveOriginalUri: (assetId) => getAssetReader().resolveOriginalUri(assetId),
  getPermission: async () => toPermission(await getPermissionsAsync(IS_WRITE_ONLY, ["photo"])),
  requestPermission: async () =>
    toPermission(await requestPermissionsAsync(IS_WRITE_ONLY, ["photo"])),
  // Without the argument Android also asks for videos, which the manifest does not declare.
  extendLimitedAccess: () => presentPermissionsPicker(["photo"]),
  openSettings: () => Linking.openSettings(),
  subscribeToChanges(listener) {
    const subscription = addListener((event) => {
      if (hasAddedOrRemovedAssets(event)) listener();
    });
    return () => subscription.remove();
  },
  async listAssets({ offset, limit }) {
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    return assets.map(({ id, creationTime }) => ({
      id: getAssetReader().getAssetId(id),
      creationTime: creationTime ?? null,
    }));
  },
  pickImage: pickDeviceImage,
  createThumbnail: createDeviceThumbnail,
};

function getAssetReader(): AssetReader {
  return Platform.OS === "ios" ? iosAssetReader : androidAssetReader;
}

function toPermission({ status, accessPrivileges }: PermissionResponse): PhotoPermission {
  return accessPrivileges === "limited" ? "limited" : status;
}

/** iOS also reports an asset that was only updated, such as by a download from iCloud. */
function hasAddedOrRemovedAssets(event: MediaLibraryAssetsChangeEvent): boolean {
  const { hasIncrementalChanges, insertedAssets = [], deletedAssets = [] } = event;
  return !hasIncrementalChanges || insertedAssets.length > 0 || deletedAssets.length > 0;
}
