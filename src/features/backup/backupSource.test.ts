import * as fc from "fast-check";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import type { PlaceChanges } from "@/db/createPlaceRepository";

import {
  createDegreesArbitrary,
  notesArbitrary,
  PROPERTY_OPTIONS,
  titleArbitrary,
} from "../../../test/arbitraries";
import { createTestRuntime } from "../../../test/createTestRuntime";
import {
  createBackupText,
  createPhoto,
  createPhotoPlace,
  ignoreProgress,
  readJournalSnapshot,
  restoreText,
} from "../../../test/documents";
import { buildPlaceFields } from "../../../test/factories";
import { createPickedDocument } from "../../../test/fakes/createFakeDocumentExchange";
import { backupSource } from "./backupSource";
import { readBackup } from "./readBackup";
import { restoreBackup } from "./restoreBackup";

const placeArbitrary = fc.record({
  title: titleArbitrary,
  notes: notesArbitrary,
  latitude: createDegreesArbitrary(90),
  longitude: createDegreesArbitrary(180),
  city: fc.option(titleArbitrary),
  listIds: fc.subarray(Object.values<string>(BUILT_IN_LIST_IDS)),
  thumbnail: fc.option(fc.uint8Array({ minLength: 1, maxLength: 200 }), { freq: 2 }),
});

it("gives an equal journal after a restore, however the file is split into chunks", async () => {
  const property = fc.asyncProperty(
    fc.array(placeArbitrary, { maxLength: 6 }),
    titleArbitrary,
    fc.integer({ min: 1, max: 400 }),
    async (places, listName, chunkByteCount) => {
      const source = await createTestRuntime();
      const list = source.journal.lists.create({ name: listName, color: "#A8730A" });
      source.journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });
      for (const { thumbnail, ...fields } of places) {
        const photoId = thumbnail && (await createPhoto(source, thumbnail)).id;
        const listIds = [...fields.listIds, list.id];
        source.journal.places.create(buildPlaceFields({ ...fields, listIds, photoId }));
      }
      const document = createPickedDocument(await createBackupText(source), chunkByteCount);

      const target = await createTestRuntime();
      const backup = await readBackup(target, document, ignoreProgress);
      await restoreBackup(target, backup, "keep", ignoreProgress);

      expect(await readJournalSnapshot(target)).toEqual(await readJournalSnapshot(source));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each<[string, PlaceChanges]>([
  ["notes that start with U+FEFF", { notes: "\uFEFFnotes" }],
  ["notes that look like the end of a record", { notes: '\\"}],\\' }],
  ["a blank title, which the server accepts", { title: " " }],
  ["a title with surrounding spaces", { title: " Rio " }],
])("restores %s exactly", async (_name, fields) => {
  const [source, target] = await Promise.all([createTestRuntime(), createTestRuntime()]);
  const place = source.journal.places.create(buildPlaceFields(fields));
  await restoreText(target, await createBackupText(source));
  expect(target.journal.places.findById(place.id)).toEqual(place);
});

it("restores a blank list name, which the server accepts", async () => {
  const [source, target] = await Promise.all([createTestRuntime(), createTestRuntime()]);
  const list = source.journal.lists.create({ name: " ", color: "#A8730A" });
  await restoreText(target, await createBackupText(source));
  expect(target.journal.lists.findLive()).toContainEqual(list);
});

it("holds no asset id and no file path", async () => {
  const runtime = await createTestRuntime();
  await createPhotoPlace(runtime, { libraryAssetId: "asset-1", copiedPath: "photos/originals/a" });
  expect(await createBackupText(runtime)).not.toMatch(/asset-1|photos\//);
});

it("leaves out a deleted place and its photo", async () => {
  const runtime = await createTestRuntime();
  const { place } = await createPhotoPlace(runtime);
  runtime.journal.places.remove(place.id);
  expect(JSON.parse(await createBackupText(runtime))).toMatchObject({ places: [], photos: [] });
});

it("keeps the record of a photo that has not been downloaded", async () => {
  const runtime = await createTestRuntime();
  const { photo } = await createPhotoPlace(runtime, { thumbnailState: "pendingDownload" });
  const { photos } = JSON.parse(await createBackupText(runtime));
  expect(photos).toMatchObject([{ id: photo.id, thumbnail: null }]);
});

it("writes each thumbnail before it reads the next", async () => {
  const runtime = await createTestRuntime();
  await createPhotoPlace(runtime);
  await createPhotoPlace(runtime);
  const readBase64 = jest.spyOn(runtime.services.files, "readBase64");
  const readCounts: number[] = [];

  await backupSource.write(
    runtime,
    (text) => text.includes("thumbnail") && readCounts.push(readBase64.mock.calls.length),
    ignoreProgress,
  );

  expect(readCounts).toEqual([1, 2]);
});
