import { ApiError, hasErrorCode } from "@/api/ApiError";
import type { Journal } from "@/db/createJournal";
import type { PhotoRef } from "@/db/records";
import { markRejected } from "@/db/syncQueue";

import type { SyncContext } from "./SyncContext";

/** Uploads or downloads one thumbnail. "deferred" means that the server is not ready for it. */
export async function transferThumbnail(
  context: SyncContext,
  photoId: string,
): Promise<"done" | "deferred"> {
  const { journal } = context.runtime;
  const photo = journal.photos.findById(photoId);
  try {
    if (photo?.thumbnailState === "pendingUpload") await uploadThumbnail(context, photo);
    if (photo?.thumbnailState === "pendingDownload") await downloadThumbnail(context, photo);
    return "done";
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return "deferred";
    await context.yieldControl();
    if (!journal.photos.findById(photoId)) return "done";

    if (hasErrorCode(error, "photo_record_missing")) {
      journal.markPending("photo", photoId);
      return "deferred";
    }
    if (error instanceof ApiError && hasErrorCode(error, "invalid_image", "payload_too_large")) {
      const key = { entity: "photo", id: photoId } as const;
      journal.transact(() => markRejected(journal.database, key, error.message));
      return "done";
    }
    throw error;
  }
}

async function uploadThumbnail(context: SyncContext, photo: PhotoRef): Promise<void> {
  const { journal, services } = context.runtime;
  if (!services.files.exists(photo.thumbnailPath)) {
    setThumbnailState(journal, photo.id, "pendingDownload");
    return downloadThumbnail(context, photo);
  }
  const bytes = await services.files.readBytes(photo.thumbnailPath);
  await services.syncApi.uploadThumbnail(context.token, photo.id, bytes);
  await context.yieldControl();
  setThumbnailState(journal, photo.id, "synced");
}

async function downloadThumbnail(context: SyncContext, photo: PhotoRef): Promise<void> {
  const { journal, services } = context.runtime;
  const bytes = await services.syncApi.downloadThumbnail(context.token, photo.id);
  await context.yieldControl();
  // The photo can be released, or restored from a backup, during the request.
  if (journal.photos.findById(photo.id)?.thumbnailState !== "pendingDownload") return;
  await services.files.writeBytes(photo.thumbnailPath, bytes);
  setThumbnailState(journal, photo.id, "synced");
}

function setThumbnailState(
  journal: Journal,
  photoId: string,
  thumbnailState: PhotoRef["thumbnailState"],
): void {
  const photo = journal.photos.findById(photoId);
  if (photo) journal.photos.write([{ ...photo, thumbnailState }], { isPending: false });
}
