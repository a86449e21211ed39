import { ORIGINAL_DIRECTORY, THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import type { PhotoRef, Place } from "@/db/records";
import { photosTable } from "@/db/schema";
import {
  importPhotos,
  type ImportOptions,
  type ImportResult,
} from "@/features/photos/import/importPhotos";

import type { SimulatedAsset } from "../dev/photos/createSimulatedLibrary";
import type { TestRuntime } from "./createTestRuntime";

/** Fills the library with `count` geotagged photos, one minute apart. */
export function fillLibrary({ services }: TestRuntime, count: number): SimulatedAsset[] {
  return services.photoLibrary.setAssets(Array.from({ length: count }, () => ({})));
}

export function importLibrary(
  runtime: TestRuntime,
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  const { assets } = runtime.services.photoLibrary.getState();
  return importPhotos(runtime, { assets, listIds: [], ...options });
}

/** Imports the library's only photo, "asset-1". */
export async function createPhotoPlace(
  runtime: TestRuntime,
): Promise<{ place: Place; photo: PhotoRef }> {
  fillLibrary(runtime, 1);
  const [place] = (await importLibrary(runtime)).places;
  const photo = place?.photoId ? runtime.journal.photos.findById(place.photoId) : undefined;
  if (!place || !photo) throw new Error("The import of asset-1 created no place with a photo");
  return { place, photo };
}

export function listPhotoFiles({ services }: TestRuntime): string[] {
  return [THUMBNAIL_DIRECTORY, ORIGINAL_DIRECTORY].flatMap(services.files.listFiles);
}

export function readPhotos({ journal }: TestRuntime): PhotoRef[] {
  return journal.database.select().from(photosTable).all();
}
