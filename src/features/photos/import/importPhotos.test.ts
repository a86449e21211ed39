import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

import { createTestRuntime, type TestRuntime } from "../../../../test/createTestRuntime";
import { createPlaces, PARIS, TOKYO } from "../../../../test/factories";
import {
  createPhotoPlace,
  fillLibrary,
  importLibrary,
  listPhotoFiles,
  readPhotos,
} from "../../../../test/photoHelpers";
import { pickPhoto } from "../pickPhoto";
import { removePlacePhoto } from "../removePlacePhoto";
import { COMMIT_BATCH_SIZE } from "./importPhotos";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

test("creates a place with the photo's location and local date in the chosen list", async () => {
  const creationTime = Date.parse("2023-12-31T02:04:00Z");
  runtime.services.photoLibrary.setAssets([{ creationTime, exifTime: "2023:12:30 23:04:00" }]);

  const { places } = await importLibrary(runtime, { listIds: [BUILT_IN_LIST_IDS.travel] });

  expect(places).toMatchObject([
    {
      ...PARIS,
      title: "Untitled place",
      visitedAt: "2023-12-30",
      listIds: [BUILT_IN_LIST_IDS.travel],
      source: "photo",
      geocodeState: "pending",
    },
  ]);
});

test("stores only a thumbnail by default, queued for upload", async () => {
  const { photo } = await createPhotoPlace(runtime);

  expect(photo).toMatchObject({ copiedPath: null, thumbnailState: "pendingUpload" });
  expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath]);
});

test("copies the original when originals are not kept in the library", async () => {
  await runtime.stores.settings.update({ shouldKeepOriginalsInLibrary: false });

  const { photo } = await createPhotoPlace(runtime);

  expect(listPhotoFiles(runtime)).toEqual([photo.thumbnailPath, photo.copiedPath]);
});

test("stores coordinates that arrive as strings as numbers", async () => {
  runtime.services.photoLibrary.setAssets([{ location: { latitude: "51.4779", longitude: "0" } }]);

  const { places } = await importLibrary(runtime);

  expect(places).toMatchObject([{ latitude: 51.4779, longitude: 0 }]);
});

test("skips a photo that was attached in the place sheet on another phone", async () => {
  const { photoLibrary } = runtime.services;
  const creationTime = Date.parse("2026-07-01T10:00:00Z");
  photoLibrary.setAssets([{ creationTime, exifTime: "2026:07:01 12:00:00" }]);
  photoLibrary.configure({ pickedAssetId: "asset-1" });
  const photo = await pickPhoto(runtime);
  runtime.journal.photos.write([{ ...photo, libraryAssetId: null }]);
  createPlaces(runtime.journal, 1, { photoId: photo.id });

  expect(await importLibrary(runtime)).toMatchObject({ places: [], alreadyAddedCount: 1 });
});

test("dates a photo without any time today", async () => {
  runtime.services.photoLibrary.setAssets([{ creationTime: null }]);

  expect((await importLibrary(runtime)).places).toMatchObject([{ visitedAt: "2026-10-15" }]);
});

test("counts photos without a location", async () => {
  const origin = { latitude: 0, longitude: 0 };
  runtime.services.photoLibrary.setAssets([{ location: null }, { location: origin }]);

  expect(await importLibrary(runtime)).toMatchObject({ places: [], noLocationCount: 2 });
});

test("updates the pins once for each batch", async () => {
  fillLibrary(runtime, 2 * COMMIT_BATCH_SIZE + 1);
  const pinCounts: number[] = [];
  runtime.stores.pins.subscribe(({ pins }) => pinCounts.push(pins.size));

  await importLibrary(runtime);

  expect(pinCounts).toEqual([COMMIT_BATCH_SIZE, 2 * COMMIT_BATCH_SIZE, 2 * COMMIT_BATCH_SIZE + 1]);
});

test("stops at the free limit", async () => {
  createPlaces(runtime.journal, 48);
  const assets = fillLibrary(runtime, 4);

  const result = await importLibrary(runtime);

  expect(result).toMatchObject({ stopReason: "limitReached", remainingAssets: assets.slice(2) });
  expect(listPhotoFiles(runtime)).toHaveLength(2);
});

describe("duplicates", () => {
  async function createSyncedPhotoPlace() {
    const { photo } = await createPhotoPlace(runtime);
    runtime.journal.photos.write([{ ...photo, libraryAssetId: null }]);
  }

  test("skips an asset that is already in the journal", async () => {
    await createPhotoPlace(runtime);

    expect(await importLibrary(runtime)).toMatchObject({ places: [], alreadyAddedCount: 1 });
  });

  test("imports an asset once when it is listed twice", async () => {
    const assets = fillLibrary(runtime, 1);

    await importLibrary(runtime, { assets: [...assets, ...assets] });

    expect(readPhotos(runtime)).toHaveLength(1);
  });

  test("matches a synced photo on taken time and coordinates", async () => {
    await createSyncedPhotoPlace();
    const location = { ...PARIS, latitude: PARIS.latitude + 1e-6 };
    runtime.services.photoLibrary.setAssets([{ id: "other-id", location }]);

    expect(await importLibrary(runtime)).toMatchObject({ places: [], alreadyAddedCount: 1 });
  });

  test.each([
    ["location", { location: TOKYO }],
    ["taken time", { creationTime: Date.UTC(2026, 8, 14, 12, 0, 1) }],
  ])("imports a photo that differs from a synced one in %s", async (_name, difference) => {
    await createSyncedPhotoPlace();
    runtime.services.photoLibrary.setAssets([difference]);

    expect((await importLibrary(runtime)).places).toHaveLength(1);
  });

  test("imports a second library photo with the same time and location", async () => {
    await createPhotoPlace(runtime);
    runtime.services.photoLibrary.setAssets([{ id: "other-id" }]);

    expect((await importLibrary(runtime)).places).toHaveLength(1);
  });

  test("imports a photo again after its place is deleted", async () => {
    const { place } = await createPhotoPlace(runtime);
    runtime.journal.places.remove(place.id);

    expect((await importLibrary(runtime)).places).toHaveLength(1);
  });

  test("imports a photo again after it is removed from its place", async () => {
    const { place } = await createPhotoPlace(runtime);
    removePlacePhoto(runtime, place.id);

    expect((await importLibrary(runtime)).places).toHaveLength(1);
  });
});
