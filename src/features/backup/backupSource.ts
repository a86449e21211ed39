import { findLivePlaces } from "@/db/findLivePlaces";
import { findPhotosInUse } from "@/db/photoQueries";
import type { PhotoRef } from "@/db/records";
import { toTimestamp } from "@/db/timestamps";
import type { ReportProgress } from "@/lib/ReportProgress";
import type { WriteText } from "@/services/DocumentExchange";
import type { FileStore } from "@/services/FileStore";
import type { Runtime } from "@/state/createRuntime";

import type { DocumentSource } from "../documents/DocumentSource";
import { formatJsonElements } from "../documents/formatJsonElements";
import { writeInBatches } from "../documents/writeInBatches";
import {
  assertCountsWithinLimits,
  assertWithinLimit,
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  type BackupPhoto,
} from "./backupFormat";
import { hasThumbnail } from "./hasThumbnail";

// A thumbnail takes about as long to write as this many places.
const PHOTO_PROGRESS_WEIGHT = 100;

export const backupSource: DocumentSource = {
  baseName: "roamink-backup",
  extension: "json",
  mimeType: "application/json",
  write: writeBackup,
};

async function writeBackup(
  { journal, services }: Runtime,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  // Reading all records before the first `await` gives a consistent snapshot while sync writes.
  const lists = journal.lists.findLive();
  const places = findLivePlaces(journal.database);
  const photos = findPhotosInUse(journal.database);
  const counts = { lists: lists.length, places: places.length, photos: photos.length };
  assertCountsWithinLimits(counts);

  const write = limitByteCount(writeText);
  const totalWeight = places.length + photos.length * PHOTO_PROGRESS_WEIGHT;
  const createdAt = toTimestamp(services.clock.now());

  write(`{"format":"${BACKUP_FORMAT_NAME}","version":${BACKUP_VERSION},`);
  write(`"createdAt":"${createdAt}","counts":${JSON.stringify(counts)},`);
  write(`\n"lists":[${formatJsonElements(lists, 0)}\n],\n"places":[`);
  await writeInBatches(
    places,
    (batch, startIndex) => write(formatJsonElements(batch, startIndex)),
    (placeCount) => reportProgress(placeCount, totalWeight),
  );
  write(`\n],\n"photos":[`);
  for (const [index, photo] of photos.entries()) {
    write(formatJsonElements([await toBackupPhoto(services.files, photo)], index));
    await reportProgress(places.length + (index + 1) * PHOTO_PROGRESS_WEIGHT, totalWeight);
  }
  write("\n]}\n");
}

/** Leaves out `libraryAssetId` and the file paths, which belong to this device. */
async function toBackupPhoto(files: FileStore, photo: PhotoRef): Promise<BackupPhoto> {
  const { id, takenAt, latitude, longitude, thumbnailPath } = photo;
  const base64 = hasThumbnail(files, photo) ? await files.readBase64(thumbnailPath) : "";
  return { id, takenAt, latitude, longitude, thumbnail: base64 || null };
}

function limitByteCount(writeText: WriteText): WriteText {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return (text) => {
    byteCount += encoder.encode(text).length;
    assertWithinLimit("byteCount", byteCount, MAX_BACKUP_BYTE_COUNT);
    writeText(text);
  };
}
