import type { FileStore } from "@/services/FileStore";
import type { Runtime } from "@/state/createRuntime";

import type { BackupPhoto } from "./backupFormat";

/** Holds a backup's thumbnails between reading the file and the user's confirmation. */
export const STAGING_DIRECTORY = "restore";

export interface StagedPhoto extends Omit<BackupPhoto, "thumbnail"> {
  /** Null when the backup has no thumbnail for the photo. */
  stagedPath: string | null;
}

export async function stageThumbnail({ services }: Runtime, base64: string): Promise<string> {
  const path = `${STAGING_DIRECTORY}/${services.random.createUuid()}`;
  try {
    await services.files.writeBase64(path, base64);
  } catch (error) {
    services.files.remove(path);
    throw error;
  }
  return path;
}

export function removeStagedThumbnails(files: FileStore, photos: readonly StagedPhoto[]): void {
  try {
    for (const { stagedPath } of photos) if (stagedPath) files.remove(stagedPath);
  } catch {
    // The clean-up at the next launch removes what is left.
  }
}

/** Removes what an interrupted restore left behind. Call it only at launch. */
export function clearStagingDirectory(files: FileStore): void {
  for (const path of files.listFiles(STAGING_DIRECTORY)) files.remove(path);
}
