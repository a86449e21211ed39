import { buildThumbnailPath } from "@/db/photoPaths";
import { findPhotosInUse } from "@/db/photoQueries";
import type { PhotoRef } from "@/db/records";
import { findDanglingPhotoIds } from "@/db/thumbnailQueue";
import type { ReportProgress } from "@/lib/ReportProgress";
import type { Runtime } from "@/state/createRuntime";

import { removePhotoFiles } from "../photos/photoFiles";
import { releasePhoto } from "../photos/releasePhoto";
import { buildRemotePhoto } from "../sync/mergeRecords";
import { hasThumbnail } from "./hasThumbnail";
import { planMerge, type DuplicateChoice } from "./planMerge";
import type { Backup } from "./readBackup";
import { removeStagedThumbnails, type StagedPhoto } from "./stagedThumbnails";

export interface RestoreResult {
  addedPlaceCount: number;
  addedListCount: number;
  /** Places and lists together. */
  duplicateCount: number;
  choice: DuplicateChoice;
}

/**
 * Merges `backup` into the journal and consumes its staged thumbnails. It is atomic even
 * when the app is killed: the thumbnails move first and replace no usable file, one transaction
 * then writes every record, and the clean-up at launch removes a thumbnail without a record.
 */
export async function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  choice: DuplicateChoice,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const { journal, services } = runtime;
  const movedIds = new Set<string>();
  try {
    for (const [index, { id, stagedPath }] of backup.photos.entries()) {
      const local = journal.photos.findById(id);
      if (stagedPath && !(local && hasThumbnail(services.files, local))) {
        await services.files.move(stagedPath, buildThumbnailPath(id));
        movedIds.add(id);
      }
      await reportProgress(index + 1, backup.photos.length);
    }
    return commitRecords(runtime, backup, choice, movedIds);
  } finally {
    removeStagedThumbnails(services.files, backup.photos);
    for (const id of movedIds) {
      if (journal.photos.findById(id)) continue;
      removePhotoFiles(services.files, { thumbnailPath: buildThumbnailPath(id), copiedPath: null });
    }
  }
}

function commitRecords(
  runtime: Runtime,
  backup: Backup,
  choice: DuplicateChoice,
  movedIds: ReadonlySet<string>,
): RestoreResult {
  const { journal, services } = runtime;
  const { places, lists } = planMerge(journal, backup, choice, services.clock.now());
  const replacedPlaces = journal.places.findByIds(places.records.map(({ id }) => id));

  journal.transact(() => {
    journal.lists.write(lists.records);
    journal.places.write(places.records);
    const usedPhotoIds = new Set([
      ...findPhotosInUse(journal.database).map(({ id }) => id),
      ...findDanglingPhotoIds(journal.database),
    ]);
    for (const photo of backup.photos) {
      if (!usedPhotoIds.has(photo.id)) continue;
      const local = journal.photos.findById(photo.id);
      if (movedIds.has(photo.id)) {
        journal.photos.write([
          { ...(local ?? toPhotoRef(photo)), thumbnailState: "pendingUpload" },
        ]);
      } else if (!local) {
        journal.photos.write([toPhotoRef(photo)]);
      }
    }
  });
  for (const { photoId } of replacedPlaces) releasePhoto(runtime, photoId);

  return {
    addedPlaceCount: places.addedCount,
    addedListCount: lists.addedCount,
    duplicateCount: places.duplicateCount + lists.duplicateCount,
    choice,
  };
}

function toPhotoRef({ id, takenAt, latitude, longitude }: StagedPhoto): PhotoRef {
  return { ...buildRemotePhoto(id), takenAt, latitude, longitude };
}
