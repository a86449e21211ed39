import { sql } from "drizzle-orm";

import { createTestRuntime, type TestRuntime } from "../../../../test/createTestRuntime";
import { grantPremium } from "../../../../test/grantPremium";
import {
  fillLibrary,
  importLibrary,
  listPhotoFiles,
  readPhotos,
} from "../../../../test/photoHelpers";
import { readLivePlaces } from "../../../../test/readLivePlaces";
import { cleanUpPhotos } from "../cleanUpPhotos";
import { ASSET_TIMEOUT_MS, COMMIT_BATCH_SIZE } from "./importPhotos";

let runtime: TestRuntime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
});

function countStoredItems(countedRuntime = runtime) {
  return {
    places: readLivePlaces(countedRuntime).length,
    photos: readPhotos(countedRuntime).length,
    files: listPhotoFiles(countedRuntime).length,
  };
}

test.each(["error", "hang"] as const)("imports the others after one %s", async (fault) => {
  runtime.services.photoLibrary.setAssets([{}, { fault }, {}]);

  const result = importLibrary(runtime);
  await jest.advanceTimersByTimeAsync(ASSET_TIMEOUT_MS);

  expect(await result).toMatchObject({ failedAssets: [{ id: "asset-2" }], stopReason: null });
  expect(countStoredItems()).toEqual({ places: 2, photos: 2, files: 2 });
});

test("removes the files of a photo that finishes after its timeout", async () => {
  fillLibrary(runtime, 1);
  runtime.services.photoLibrary.createThumbnail = () =>
    new Promise((resolve) => setTimeout(resolve, 2 * ASSET_TIMEOUT_MS, new Uint8Array(1)));

  void importLibrary(runtime);
  await jest.runAllTimersAsync();

  expect(countStoredItems()).toEqual({ places: 0, photos: 0, files: 0 });
});

test("cancels without waiting for a read, and keeps the finished photos", async () => {
  const assets = runtime.services.photoLibrary.setAssets([{}, { fault: "hang" }, {}]);
  const controller = new AbortController();
  const result = importLibrary(runtime, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await result).toMatchObject({ stopReason: "cancelled", remainingAssets: assets.slice(1) });
  expect(countStoredItems()).toEqual({ places: 1, photos: 1, files: 1 });
});

describe("a full disk", () => {
  test("stops the import and keeps the finished photos", async () => {
    const assets = fillLibrary(runtime, 4);
    runtime.services.files.fillDiskAfter(2);

    const result = await importLibrary(runtime);

    expect(result).toMatchObject({ stopReason: "storageFull", remainingAssets: assets.slice(2) });
    expect(countStoredItems()).toEqual({ places: 2, photos: 2, files: 2 });
  });

  test("leaves no thumbnail when the original does not fit", async () => {
    await runtime.stores.settings.update({ shouldKeepOriginalsInLibrary: false });
    fillLibrary(runtime, 1);
    runtime.services.files.fillDiskAfter(1);

    await importLibrary(runtime);

    expect(countStoredItems()).toEqual({ places: 0, photos: 0, files: 0 });
  });

  test("leaves no files when the database cannot grow", async () => {
    fillLibrary(runtime, COMMIT_BATCH_SIZE);
    // SQLite raises a lower limit to the current page count.
    runtime.journal.database.get(sql`pragma max_page_count = 1`);

    const result = await importLibrary(runtime);

    expect(result.stopReason).toBe("storageFull");
    expect(countStoredItems()).toEqual({ places: 0, photos: 0, files: 0 });
  });
});

describe("a kill during the import", () => {
  const ASSET_COUNT = COMMIT_BATCH_SIZE + 10;

  /** Freezes the import after `writeCount` files, then launches the app again. */
  async function killAndRestart(writeCount: number) {
    await grantPremium(runtime);
    fillLibrary(runtime, ASSET_COUNT);
    const { files } = runtime.services;
    const { writeBytes } = files;
    files.writeBytes = async (path, bytes) => {
      await writeBytes(path, bytes);
      if (listPhotoFiles(runtime).length === writeCount) await new Promise(() => {});
    };
    void importLibrary(runtime);
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    files.writeBytes = writeBytes;

    const restartedRuntime = await createTestRuntime(runtime.services);
    cleanUpPhotos(restartedRuntime);
    return restartedRuntime;
  }

  test.each([
    [1, 0],
    [COMMIT_BATCH_SIZE, 0],
    [COMMIT_BATCH_SIZE + 5, COMMIT_BATCH_SIZE],
  ])("after %i files leaves %i complete places and nothing else", async (writeCount, count) => {
    const restartedRuntime = await killAndRestart(writeCount);

    expect(countStoredItems(restartedRuntime)).toEqual({
      places: count,
      photos: count,
      files: count,
    });
  });

  test("lets a second import add exactly the missing photos", async () => {
    const restartedRuntime = await killAndRestart(COMMIT_BATCH_SIZE + 5);

    const result = await importLibrary(restartedRuntime);

    expect(result.alreadyAddedCount).toBe(COMMIT_BATCH_SIZE);
    expect(readLivePlaces(restartedRuntime)).toHaveLength(ASSET_COUNT);
  });
});
