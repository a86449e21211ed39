import { buildThumbnailPath, THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import type { PhotoRef } from "@/db/records";
import { listsTable, photosTable, placesTable, syncRecordsTable } from "@/db/schema";
import { backupSource } from "@/features/backup/backupSource";
import type { DuplicateChoice } from "@/features/backup/planMerge";
import { readBackup } from "@/features/backup/readBackup";
import { restoreBackup } from "@/features/backup/restoreBackup";
import { STAGING_DIRECTORY } from "@/features/backup/stagedThumbnails";
import type { DocumentSource } from "@/features/documents/DocumentSource";
import type { Runtime } from "@/state/createRuntime";

import { buildPlaceFields } from "./factories";
import { createPickedDocument } from "./fakes/createFakeDocumentExchange";

export async function ignoreProgress(): Promise<void> {}

/** Returns a progress callback that never resolves its call number `callCount`, as in a killed app. */
export function createStallingProgress(callCount: number) {
  let remainingCount = callCount;
  let notifyStalled = () => {};
  const stalled = new Promise<void>((resolve) => (notifyStalled = resolve));
  function reportProgress(): Promise<void> {
    remainingCount -= 1;
    return remainingCount > 0 ? Promise.resolve() : new Promise(notifyStalled);
  }
  return { reportProgress, stalled };
}

export async function writeToText(runtime: Runtime, source: DocumentSource): Promise<string> {
  const parts: string[] = [];
  await source.write(runtime, (text) => void parts.push(text), ignoreProgress);
  return parts.join("");
}

export function createBackupText(runtime: Runtime): Promise<string> {
  return writeToText(runtime, backupSource);
}

export async function restoreText(
  runtime: Runtime,
  text: string,
  choice: DuplicateChoice = "keep",
) {
  const backup = await readBackup(runtime, createPickedDocument(text), ignoreProgress);
  return restoreBackup(runtime, backup, choice, ignoreProgress);
}

export async function createPhoto(
  { journal, services }: Runtime,
  thumbnail: Uint8Array = Uint8Array.of(1, 2, 3),
  overrides: Partial<PhotoRef> = {},
): Promise<PhotoRef> {
  const id = services.random.createUuid();
  const photo: PhotoRef = {
    id,
    libraryAssetId: null,
    thumbnailPath: buildThumbnailPath(id),
    copiedPath: null,
    takenAt: "2026-09-14T10:00:00.000Z",
    latitude: 48.8566,
    longitude: 2.3522,
    thumbnailState: "pendingUpload",
    ...overrides,
  };
  await services.files.writeBytes(photo.thumbnailPath, thumbnail);
  journal.photos.write([photo]);
  return photo;
}

export async function createPhotoPlace(runtime: Runtime, overrides: Partial<PhotoRef> = {}) {
  const photo = await createPhoto(runtime, undefined, overrides);
  return { photo, place: runtime.journal.places.create(buildPlaceFields({ photoId: photo.id })) };
}

/** Returns every record and thumbnail file, for comparing two phones or two moments. */
export async function readJournalSnapshot({ journal: { database }, services: { files } }: Runtime) {
  const paths = [THUMBNAIL_DIRECTORY, STAGING_DIRECTORY].flatMap(files.listFiles).sort();
  const { entity, recordId } = syncRecordsTable;
  return {
    places: database.select().from(placesTable).orderBy(placesTable.id).all(),
    lists: database.select().from(listsTable).orderBy(listsTable.id).all(),
    photos: database.select().from(photosTable).orderBy(photosTable.id).all(),
    syncRecords: database.select().from(syncRecordsTable).orderBy(entity, recordId).all(),
    files: await Promise.all(paths.map(async (path) => [path, [...(await files.readBytes(path))]])),
  };
}
