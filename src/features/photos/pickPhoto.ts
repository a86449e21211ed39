import type { PhotoRef } from "@/db/records";
import type { CalendarDate } from "@/lib/calendarDate";
import type { Coordinate } from "@/lib/coordinates";
import type { Runtime } from "@/state/createRuntime";

import { createPhotoFromUri } from "./createPhotoFromUri";
import { parsePhotoLocation } from "./parsePhotoLocation";
import { resolveTakenTime } from "./resolveTakenTime";

/** The photo's own date and location, which the place sheet offers to use. */
export interface PhotoSuggestions {
  visitDate: CalendarDate | null;
  coordinate: Coordinate | null;
}

/** Opens the system picker and writes the photo's files. Resolves with null when cancelled. */
export async function pickPhoto(
  runtime: Runtime,
): Promise<{ photo: PhotoRef; suggestions: PhotoSuggestions } | null> {
  const image = await runtime.services.photoLibrary.pickImage();
  if (!image) return null;
  try {
    const location = parsePhotoLocation(image.location);
    const takenTime = resolveTakenTime({ exifTime: image.exifTime, creationTime: null, location });
    const photo = await createPhotoFromUri(runtime, {
      uri: image.uri,
      shouldCopyOriginal: !runtime.stores.settings.getState().shouldKeepOriginalsInLibrary,
      libraryAssetId: image.assetId,
      takenAt: takenTime?.takenAt,
      location,
    });
    return {
      photo,
      suggestions: { visitDate: takenTime?.localDate ?? null, coordinate: location },
    };
  } finally {
    image.release();
  }
}
