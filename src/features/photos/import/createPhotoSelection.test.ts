import { createTestRuntime, type TestRuntime } from "../../../../test/createTestRuntime";
import { createPlaces } from "../../../../test/factories";
import { fillLibrary, importLibrary } from "../../../../test/photoHelpers";
import { createLocationLoader } from "./createLocationLoader";
import { createPhotoSelection } from "./createPhotoSelection";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function createSelection({ isPurchasing = false } = {}) {
  const ensurePremium = jest.fn(async () => isPurchasing);
  const locations = createLocationLoader(runtime.services.photoLibrary);
  const selection = createPhotoSelection(runtime, locations, { ensurePremium });
  const getSelectedIds = () => [...selection.store.getState().selectedAssets.keys()];
  return { selection, ensurePremium, getSelectedIds };
}

test("leaves out photos without a location", async () => {
  const assets = runtime.services.photoLibrary.setAssets([{}, { location: null }]);
  const { selection, getSelectedIds } = createSelection();

  await selection.select(assets);

  expect(getSelectedIds()).toEqual(["asset-1"]);
});

test("selects up to the free limit without the paywall", async () => {
  createPlaces(runtime.journal, 48);
  const { selection, ensurePremium } = createSelection();

  await selection.select(fillLibrary(runtime, 2));

  expect(ensurePremium).not.toHaveBeenCalled();
});

test("counts earlier selections against the free limit", async () => {
  createPlaces(runtime.journal, 48);
  const assets = fillLibrary(runtime, 3);
  const { selection, getSelectedIds } = createSelection();

  await selection.select(assets.slice(0, 1));
  await selection.select(assets.slice(1));

  expect(getSelectedIds()).toEqual(["asset-1", "asset-2"]);
});

test("selects the photos over the limit after a purchase", async () => {
  createPlaces(runtime.journal, 49);
  const { selection, getSelectedIds } = createSelection({ isPurchasing: true });

  await selection.select(fillLibrary(runtime, 3));

  expect(getSelectedIds()).toHaveLength(3);
});

test("does not count photos that are already added", async () => {
  const assets = fillLibrary(runtime, 3);
  await importLibrary(runtime, { assets: assets.slice(0, 2) });
  createPlaces(runtime.journal, 47);
  const { selection, getSelectedIds } = createSelection();

  await selection.select(assets);

  expect(getSelectedIds()).toHaveLength(3);
});
