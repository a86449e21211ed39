import {
  createSimulatedLibrary,
  type SimulatedAsset,
  type SimulatedLibrary,
} from "../../dev/photos/createSimulatedLibrary";
import { PARIS } from "../factories";
import type { MemoryFileStore } from "./createMemoryFileStore";

export interface FakePhotoLibrary extends SimulatedLibrary {
  /** Replaces the assets. By default each has a location in Paris and an id such as "asset-1". */
  setAssets(overrides: readonly Partial<SimulatedAsset>[]): SimulatedAsset[];
}

const FIRST_CREATION_TIME = Date.UTC(2026, 8, 14, 12);
const CREATION_INTERVAL_MS = 60_000;

/** An image is an entry of `files.externalFiles`, and its thumbnail is the same bytes. */
export function createFakePhotoLibrary(files: MemoryFileStore): FakePhotoLibrary {
  const library = createSimulatedLibrary(async (uri) => {
    const bytes = files.externalFiles.get(uri);
    if (!bytes) throw new Error(`No image at ${uri}`);
    return bytes;
  });

  return {
    ...library,
    setAssets(overrides) {
      const assets = overrides.map((override, index) => ({
        id: `asset-${index + 1}`,
        uri: `library://asset-${index + 1}`,
        creationTime: FIRST_CREATION_TIME - index * CREATION_INTERVAL_MS,
        exifTime: null,
        location: PARIS,
        ...override,
      }));
      for (const { uri } of assets) files.externalFiles.set(uri, new TextEncoder().encode(uri));
      library.configure({ assets });
      return assets;
    },
  };
}
