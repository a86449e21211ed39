import { ORIGINAL_DIRECTORY, THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import { findPhotoPaths, findUnusedPhotoIds } from "@/db/photoQueries";
import type { Runtime } from "@/state/createRuntime";

import { listPhotoPaths } from "./photoFiles";

/**
 * Removes the records and files that an interrupted import, edit or Undo left behind.
 * It must stay synchronous and run at launch: any later, a file without a record can belong to a
 * running import or restore.
 */
export function cleanUpPhotos({ journal, services, stores }: Runtime): void {
  const unusedIds = findUnusedPhotoIds(journal.database);
  if (unusedIds.length > 0) journal.photos.remove(unusedIds);

  const photos = findPhotoPaths(journal.database);
  const draftPhoto = stores.draft.getState().draft?.values.photo;
  if (draftPhoto) photos.push(draftPhoto);
  const requiredPaths = new Set(photos.flatMap(listPhotoPaths));

  for (const directory of [THUMBNAIL_DIRECTORY, ORIGINAL_DIRECTORY]) {
    for (const path of services.files.listFiles(directory)) {
      if (!requiredPaths.has(path)) services.files.remove(path);
    }
  }
}
