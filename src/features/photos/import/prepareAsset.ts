import type { NewPlace } from "@/db/createPlaceRepository";
import type { PhotoRef } from "@/db/records";
import { toCalendarDate } from "@/lib/calendarDate";
import { translate } from "@/locales/translate";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import type { Runtime } from "@/state/createRuntime";

import { createPhotoFromUri } from "../createPhotoFromUri";
import { parsePhotoLocation } from "../parsePhotoLocation";
import { resolveTakenTime } from "../resolveTakenTime";
import type { ImportedPhotoIndex } from "./createImportedPhotoIndex";

/** An asset whose files are written and whose records are not. */
export interface PreparedAsset {
  asset: LibraryAsset;
  photo: PhotoRef;
  placeFields: NewPlace;
}

export type Preparation = PreparedAsset | "alreadyAdded" | "noLocation";

export async function prepareAsset(
  runtime: Runtime,
  asset: LibraryAsset,
  importedPhotos: ImportedPhotoIndex,
): Promise<Preparation> {
  const { photoLibrary, clock } = runtime.services;
  const { id: assetId, creationTime } = asset;
  if (importedPhotos.has({ assetId })) return "alreadyAdded";

  const location = parsePhotoLocation(await photoLibrary.readLocation(assetId));
  if (!location) return "noLocation";

  const exifTime = await photoLibrary.readExifTime(assetId);
  const taken = resolveTakenTime({ exifTime, creationTime, location });
  // A photo attached in the place sheet was dated without the library's creation time.
  const takenFromExif = resolveTakenTime({ exifTime, creationTime: null, location });
  const isImported = [taken, takenFromExif].some((time) =>
    importedPhotos.has({ assetId, takenTime: time && Date.parse(time.takenAt), location }),
  );
  if (isImported) return "alreadyAdded";

  const shouldCopyOriginal = !runtime.stores.settings.getState().shouldKeepOriginalsInLibrary;
  const photo = await createPhotoFromUri(runtime, {
    uri: photoLibrary.getAssetUri(assetId),
    shouldCopyOriginal,
    originalUri: shouldCopyOriginal ? await photoLibrary.resolveOriginalUri(assetId) : undefined,
    libraryAssetId: assetId,
    takenAt: taken?.takenAt,
    location,
  });

  const placeFields: NewPlace = {
    ...location,
    // The geocoding queue replaces this title with the city.
    title: translate("common.untitledPlace"),
    visitedAt: taken?.localDate ?? toCalendarDate(clock.now()),
    photoId: photo.id,
    source: "photo",
  };
  return { asset, photo, placeFields };
}
