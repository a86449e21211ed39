import { createMemoryFileStore } from "../../../../test/fakes/createMemoryFileStore";
import { createFakePhotoLibrary } from "../../../../test/fakes/createFakePhotoLibrary";
import {
  createLocationLoader,
  LOCATION_TIMEOUT_MS,
  MAX_CONCURRENT_READS,
} from "./createLocationLoader";

const ASSET_IDS = Array.from({ length: 20 }, (_, index) => `asset-${index + 1}`);

/** Every read hangs, so the queue advances only on a timeout. */
function createHangingLoader() {
  jest.useFakeTimers();
  const readIds: string[] = [];
  const loader = createLocationLoader({
    ...createFakePhotoLibrary(createMemoryFileStore()),
    readLocation: (assetId) => new Promise(() => readIds.push(assetId)),
  });
  return { loader, readIds };
}

test("bounds the number of concurrent reads", () => {
  const { loader, readIds } = createHangingLoader();

  void loader.load(ASSET_IDS);

  expect(readIds).toHaveLength(MAX_CONCURRENT_READS);
});

test("reads a visible asset before the queued ones", async () => {
  const { loader, readIds } = createHangingLoader();
  void loader.load(ASSET_IDS);

  loader.subscribe("visible", () => {});
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(readIds[MAX_CONCURRENT_READS]).toBe("visible");
});

test("skips an asset that scrolled out of view before its turn", async () => {
  const { loader, readIds } = createHangingLoader();
  void loader.load(ASSET_IDS);

  const unsubscribe = loader.subscribe("hidden", () => {});
  unsubscribe();
  await jest.runAllTimersAsync();

  expect(readIds).toEqual(ASSET_IDS);
});

test("reads each asset once", async () => {
  const { loader, readIds } = createHangingLoader();

  loader.subscribe("asset-1", () => {});
  void loader.load(["asset-1"]);
  await jest.runAllTimersAsync();

  expect(readIds).toEqual(["asset-1"]);
});

test("does not report a read that timed out as no location", async () => {
  const { loader } = createHangingLoader();

  const loading = loader.load(["asset-1"]);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  await loading;

  expect(loader.getLocation("asset-1")).toBeUndefined();
});
