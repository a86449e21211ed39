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
import { androidAssetReader, iosAssetReader } from "./assetReaders";
import { createDeviceThumbnail } from "./createDeviceThumbnail";
import { pickDeviceImage } from "./pickDeviceImage";

const IS_WRITE_ONLY = false;
const { getAssetId, ...assetReader } = Platform.OS === "ios" ? iosAssetReader : androidAssetReader;

export const devicePhotoLibrary: PhotoLibrary = {
  ...assetReader,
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
      id: getAssetId(id),
      creationTime: creationTime ?? null,
    }));
  },
  pickImage: pickDeviceImage,
  createThumbnail: createDeviceThumbnail,
};

function toPermission({ status, accessPrivileges }: PermissionResponse): PhotoPermission {
  return accessPrivileges === "limited" ? "limited" : status;
}

/** iOS also reports an asset that was only updated, such as by a download from iCloud. */
function hasAddedOrRemovedAssets(event: MediaLibraryAssetsChangeEvent): boolean {
  const { hasIncrementalChanges, insertedAssets = [], deletedAssets = [] } = event;
  return !hasIncrementalChanges || insertedAssets.length > 0 || deletedAssets.length > 0;
}
