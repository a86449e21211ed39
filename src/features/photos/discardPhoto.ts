import type { PhotoRef } from "@/db/records";
import type { Runtime } from "@/state/createRuntime";

import { removePhotoFiles } from "./photoFiles";

/** Deletes the files of a picked photo that was never saved. A saved photo is left alone. */
export function discardPhoto({ journal, services }: Runtime, photo: PhotoRef | null): void {
  if (photo && !journal.photos.findById(photo.id)) removePhotoFiles(services.files, photo);
}
