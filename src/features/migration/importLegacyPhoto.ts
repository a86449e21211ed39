import pTimeout from "p-timeout";

import { THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import type { PhotoRef } from "@/db/records";
import type { FileStore } from "@/services/FileStore";
import { isStorageFullError } from "@/services/isStorageFullError";
import type { Runtime } from "@/state/createRuntime";

import { createPhotoFromUri } from "../photos/createPhotoFromUri";
import { deriveLegacyPhotoId, type LegacyEntry } from "./readLegacyStore";

const PHOTO_TIMEOUT_MS = 30_000;
const IOS_CONTAINER_PREFIX = /^.*\/Containers\/Data\/Application\/[^/]+\//;

/** Resolves to null when the photo cannot be read. A full disk rejects, so a retry still gets it. */
export async function importLegacyPhoto(
  runtime: Runtime,
  { placeId, photoUri }: LegacyEntry,
): Promise<PhotoRef | null> {
  const { files } = runtime.services;
  const uri = rebaseContainerUri(files, photoUri);
  try {
    return await pTimeout(
      createPhotoFromUri(runtime, {
        id: deriveLegacyPhotoId(placeId),
        uri,
        shouldCopyOriginal: uri.startsWith("file:"),
      }),
      { milliseconds: PHOTO_TIMEOUT_MS },
    );
  } catch (error) {
    if (isStorageFullError(files, error)) throw error;
    return null;
  }
}

/** iOS moves the app's container at an update, so a URI that an earlier version stored is stale. */
function rebaseContainerUri(files: FileStore, uri: string): string {
  const currentPrefix = IOS_CONTAINER_PREFIX.exec(files.getUri(THUMBNAIL_DIRECTORY))?.[0];
  return currentPrefix ? uri.replace(IOS_CONTAINER_PREFIX, currentPrefix) : uri;
}
