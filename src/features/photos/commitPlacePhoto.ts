import type { PhotoRef, Place } from "@/db/records";
import type { Runtime } from "@/state/createRuntime";

import { releasePhoto } from "./releasePhoto";

/** Stores `photo` in one transaction with `writePlace`, then releases the photo that it replaced. */
export function commitPlacePhoto(
  runtime: Runtime,
  { photo, previousPhotoId }: { photo: PhotoRef | null; previousPhotoId: string | null },
  writePlace: (photoId: string | null) => Place,
): Place {
  const { journal } = runtime;
  const place = journal.transact(() => {
    if (photo && !journal.photos.findById(photo.id)) journal.photos.write([photo]);
    return writePlace(photo?.id ?? null);
  });
  releasePhoto(runtime, previousPhotoId);
  return place;
}
