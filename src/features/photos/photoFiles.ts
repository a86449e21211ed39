import type { PhotoRef } from "@/db/records";
import type { FileStore } from "@/services/FileStore";

type PhotoPaths = Pick<PhotoRef, "thumbnailPath" | "copiedPath">;

export function listPhotoPaths({ thumbnailPath, copiedPath }: PhotoPaths): string[] {
  return copiedPath === null ? [thumbnailPath] : [thumbnailPath, copiedPath];
}

export function removePhotoFiles(files: FileStore, photo: PhotoPaths): void {
  try {
    for (const path of listPhotoPaths(photo)) files.remove(path);
  } catch {
    // The clean-up at the next launch removes what is left.
  }
}
