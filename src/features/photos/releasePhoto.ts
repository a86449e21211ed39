import { isPhotoInUse } from "@/db/photoQueries";
import type { Runtime } from "@/state/createRuntime";

import { removePhotoFiles } from "./photoFiles";

/** Deletes a PhotoRef and its files, unless a live place uses it. Call it outside a transaction. */
export function releasePhoto({ journal, services }: Runtime, photoId: string | null): void {
  const photo = photoId === null ? undefined : journal.photos.findById(photoId);
  if (!photo || isPhotoInUse(journal.database, photo.id)) return;
  try {
    journal.photos.remove([photo.id]);
    removePhotoFiles(services.files, photo);
  } catch {
    // The clean-up at the next launch removes the record and its files.
  }
}
