import { buildOriginalPath, buildThumbnailPath } from "@/db/photoPaths";
import { syncRecordsTable } from "@/db/schema";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { buildPlaceFields, PARIS } from "../../../test/factories";
import {
  createPhotoPlace,
  fillLibrary,
  listPhotoFiles,
  readPhotos,
} from "../../../test/photoHelpers";
import { cleanUpPhotos } from "./cleanUpPhotos";
import { createPhotoFromUri } from "./createPhotoFromUri";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function writePulledPhoto() {
  const id = runtime.services.random.createUuid();
  const photo = {
    ...PARIS,
    id,
    libraryAssetId: null,
    thumbnailPath: buildThumbnailPath(id),
    copiedPath: null,
    takenAt: null,
    thumbnailState: "pendingDownload" as const,
  };
  runtime.journal.photos.write([photo], { isPending: false });
  return photo;
}

test("removes files without a record and keeps those of a live place", async () => {
  await runtime.stores.settings.update({ shouldKeepOriginalsInLibrary: false });
  const { photo } = await createPhotoPlace(runtime);
  await runtime.services.files.writeBytes(buildThumbnailPath("stray"), new Uint8Array(1));
  await runtime.services.files.writeBytes(buildOriginalPath("stray"), new Uint8Array(1));

  cleanUpPhotos(runtime);

  expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath, photo.copiedPath]);
});

test("removes the photo of a place that was deleted before its Undo expired", async () => {
  const { place } = await createPhotoPlace(runtime);
  runtime.journal.places.remove(place.id);

  cleanUpPhotos(runtime);

  expect(readPhotos(runtime)).toEqual([]);
  expect(listPhotoFiles(runtime)).toEqual([]);
});

test("takes a removed photo out of the sync queue", async () => {
  const { place, photo } = await createPhotoPlace(runtime);
  runtime.journal.places.remove(place.id);

  cleanUpPhotos(runtime);

  const syncRecords = runtime.journal.database.select().from(syncRecordsTable).all();
  expect(syncRecords.map(({ recordId }) => recordId)).not.toContain(photo.id);
});

test("keeps the files of the draft's photo", async () => {
  fillLibrary(runtime, 1);
  const photo = await createPhotoFromUri(runtime, { uri: "library://asset-1" });
  const values = { title: "", coordinate: PARIS, listIds: [], visitedAt: "2026-10-15", notes: "" };
  await runtime.stores.draft.update({
    draft: {
      placeId: null,
      initialValues: { ...values, photo: null },
      values: { ...values, photo },
    },
  });

  cleanUpPhotos(runtime);

  expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath]);
});

test("keeps a pulled photo whose place has not arrived", () => {
  const photo = writePulledPhoto();

  cleanUpPhotos(runtime);

  expect(readPhotos(runtime)).toEqual([photo]);
});

test("removes a pulled photo whose place was deleted", () => {
  const place = runtime.journal.places.create(buildPlaceFields({ photoId: writePulledPhoto().id }));
  runtime.journal.places.remove(place.id);

  cleanUpPhotos(runtime);

  expect(readPhotos(runtime)).toEqual([]);
});
