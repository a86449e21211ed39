import { findDanglingPhotoIds, findUnreferencedRemotePhotoIds } from "@/db/thumbnailQueue";

import { releasePhoto } from "../photos/releasePhoto";
import { buildRemotePhoto } from "./mergeRecords";
import type { SyncContext } from "./SyncContext";

// Longer than Undo on the other device, which must not cost this one its copied original.
export const RELEASE_DELAY_MS = 60_000;

/** Matches PhotoRefs to live places. It needs a complete pull, as records arrive in any order. */
export function reconcilePhotos({ runtime, photoDropTimes }: SyncContext): void {
  const { journal, services } = runtime;

  // These are written as pending: the reply to their push carries the date and the location.
  const danglingIds = findDanglingPhotoIds(journal.database);
  if (danglingIds.length > 0) journal.photos.write(danglingIds.map(buildRemotePhoto));

  const unreferencedIds = findUnreferencedRemotePhotoIds(journal.database);
  if (unreferencedIds.length > 0) journal.photos.remove(unreferencedIds);

  for (const [photoId, dropTime] of photoDropTimes) {
    const isOnlyCopy = journal.photos.findById(photoId)?.thumbnailState === "pendingUpload";
    if (isOnlyCopy || services.clock.now() - dropTime < RELEASE_DELAY_MS) continue;
    releasePhoto(runtime, photoId);
    photoDropTimes.delete(photoId);
  }
}
