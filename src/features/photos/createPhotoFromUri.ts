import { buildOriginalPath, buildThumbnailPath } from "@/db/photoPaths";
import type { PhotoRef } from "@/db/records";
import type { Coordinate } from "@/lib/coordinates";
import type { Runtime } from "@/state/createRuntime";

import { removePhotoFiles } from "./photoFiles";

export interface PhotoSource {
  uri: string;
  /** A UUID. The default is a new one. */
  id?: string;
  shouldCopyOriginal?: boolean;
  /** Where the original is copied from, when `uri` is not a file. */
  originalUri?: string;
  libraryAssetId?: string | null;
  takenAt?: string | null;
  location?: Coordinate | null;
}

/** Writes the photo's files. The caller stores the result in the transaction of its place. */
export async function createPhotoFromUri(
  { services }: Runtime,
  source: PhotoSource,
): Promise<PhotoRef> {
  const { files, photoLibrary, random } = services;
  const id = source.id ?? random.createUuid();
  const photo: PhotoRef = {
    id,
    libraryAssetId: source.libraryAssetId ?? null,
    thumbnailPath: buildThumbnailPath(id),
    copiedPath: source.shouldCopyOriginal ? buildOriginalPath(id) : null,
    takenAt: source.takenAt ?? null,
    latitude: source.location?.latitude ?? null,
    longitude: source.location?.longitude ?? null,
    thumbnailState: "pendingUpload",
  };

  const thumbnail = await photoLibrary.createThumbnail(source.uri);
  try {
    await files.writeBytes(photo.thumbnailPath, thumbnail);
    if (photo.copiedPath)
      await files.copyFromUri(source.originalUri ?? source.uri, photo.copiedPath);
  } catch (error) {
    removePhotoFiles(files, photo);
    throw error;
  }
  return photo;
}
