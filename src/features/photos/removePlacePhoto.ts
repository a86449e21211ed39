import type { Runtime } from "@/state/createRuntime";

import { releasePhoto } from "./releasePhoto";

/** Removes the place's photo and keeps the place. Throws, changing nothing, when the write fails. */
export function removePlacePhoto(runtime: Runtime, placeId: string): void {
  const photoId = runtime.journal.places.findById(placeId)?.photoId;
  if (!photoId) return;
  runtime.journal.places.update(placeId, { photoId: null });
  releasePhoto(runtime, photoId);
}
