import type { PhotoRef, Place } from "@/db/records";
import type { FileStore } from "@/services/FileStore";
import type { Runtime } from "@/state/createRuntime";

import { releasePhoto } from "./releasePhoto";

/** Stores `photo` in one transaction with `writePlace`, then releases the photo that it replaced. */
export function commitPlacePhoto(
  runtime: Runtime,
  { photo, previousPhotoId }: { photo: PhotoRef | null; previousPhotoId: string | null },
  writePlace: (photoId: string | null) => Place,
): Place {
  const { journal, services } = runtime;
  const place = journal.transact(() => {
    if (photo && !journal.photos.findById(photo.id)) {
      journal.photos.write([reconcileWithFiles(services.files, photo)]);
    }
    return writePlace(photo?.id ?? null);
  });
  releasePhoto(runtime, previousPhotoId);
  return place;
}

/** Sync can release a photo, and its files, while the sheet still holds it. */
function reconcileWithFiles(files: FileStore, photo: PhotoRef): PhotoRef {
  if (files.exists(photo.thumbnailPath)) return photo;
  return { ...photo, copiedPath: null, thumbnailState: "pendingDownload" };
}
