import type { PhotoRef } from "@/db/records";
import type { Runtime } from "@/state/createRuntime";

import { createPhotoFromUri } from "./createPhotoFromUri";
import { parsePhotoLocation } from "./parsePhotoLocation";
import { resolveTakenTime } from "./resolveTakenTime";

/** Opens the system picker and writes the photo's files. Resolves with null when cancelled. */
export async function pickPhoto(runtime: Runtime): Promise<PhotoRef | null> {
  const image = await runtime.services.photoLibrary.pickImage();
  if (!image) return null;
  try {
    const location = parsePhotoLocation(image.location);
    const takenTime = resolveTakenTime({ exifTime: image.exifTime, creationTime: null, location });
    return await createPhotoFromUri(runtime, {
      uri: image.uri,
      shouldCopyOriginal: !runtime.stores.settings.getState().shouldKeepOriginalsInLibrary,
      libraryAssetId: image.assetId,
      takenAt: takenTime?.takenAt,
      location,
    });
  } finally {
    image.release();
  }
}
