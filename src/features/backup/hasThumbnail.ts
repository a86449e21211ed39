import type { PhotoRef } from "@/db/records";
import type { FileStore } from "@/services/FileStore";

/** A file of a "pendingDownload" photo can be the start of an interrupted download. */
export function hasThumbnail(files: FileStore, photo: PhotoRef): boolean {
  return photo.thumbnailState !== "pendingDownload" && files.exists(photo.thumbnailPath);
}
