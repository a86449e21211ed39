import { createEmitter } from "@/lib/createEmitter";
import type {
  LibraryAsset,
  PhotoLibrary,
  PhotoPermission,
  RawLocation,
} from "@/services/PhotoLibrary";

type Fault = "error" | "storageFull" | "hang";

export interface SimulatedAsset extends LibraryAsset {
  uri: string;
  exifTime: string | null;
  location: RawLocation | null;
  /** Makes reading the image fail or never finish. */
  fault?: Fault;
}

export interface SimulatedLibraryState {
  /** Newest first. */
  assets: SimulatedAsset[];
  permission: PhotoPermission;
  /** The user's answer to the permission prompt. */
  requestResult: PhotoPermission;
  /** Limited access covers the first this many assets; extending it covers them all. */
  sharedAssetCount: number;
  /** The asset that the picker returns; null cancels it. */
  pickedAssetId: string | null;
  listingFault?: Fault;
}

export interface SimulatedLibrary extends PhotoLibrary {
  getState(): SimulatedLibraryState;
  configure(changes: Partial<SimulatedLibraryState>): void;
}

/** A photo library in memory, for the browser preview and the tests. */
export function createSimulatedLibrary(
  renderThumbnail: (uri: string) => Promise<Uint8Array>,
): SimulatedLibrary {
  const changes = createEmitter();
  let assetsById = new Map<string, SimulatedAsset>();
  let state: SimulatedLibraryState = {
    assets: [],
    permission: "granted",
    requestResult: "granted",
    sharedAssetCount: 0,
    pickedAssetId: null,
  };

  function configure(stateChanges: Partial<SimulatedLibraryState>): void {
    state = { ...state, ...stateChanges };
    if (stateChanges.assets) assetsById = new Map(state.assets.map((asset) => [asset.id, asset]));
    if ("assets" in stateChanges || "sharedAssetCount" in stateChanges) changes.emit();
  }

  function getAsset(assetId: string): SimulatedAsset {
    const asset = assetsById.get(assetId);
    if (!asset) throw new Error(`No library asset has id ${assetId}`);
    return asset;
  }

  async function openAsset(assetId: string): Promise<SimulatedAsset> {
    const asset = getAsset(assetId);
    await simulateFault(asset.fault, `Reading asset ${assetId}`);
    return asset;
  }

  return {
    getState: () => state,
    configure,
    getPermission: async () => state.permission,
    async requestPermission() {
      configure({ permission: state.requestResult });
      return state.permission;
    },
    extendLimitedAccess: async () => configure({ sharedAssetCount: state.assets.length }),
    openSettings: async () => {},
    subscribeToChanges: changes.subscribe,
    async listAssets({ offset, limit }) {
      await simulateFault(state.listingFault, `Listing assets at offset ${offset}`);
      const assetCount = state.permission === "limited" ? state.sharedAssetCount : Infinity;
      return state.assets
        .slice(offset, Math.min(offset + limit, assetCount))
        .map(({ id, creationTime }) => ({ id, creationTime }));
    },
    getAssetUri: (assetId) => assetsById.get(assetId)?.uri ?? "data:,",
    readLocation: async (assetId) => getAsset(assetId).location,
    readExifTime: async (assetId) => (await openAsset(assetId)).exifTime,
    resolveOriginalUri: async (assetId) => (await openAsset(assetId)).uri,
    async pickImage() {
      if (state.pickedAssetId === null) return null;
      const { id, uri, exifTime, location } = await openAsset(state.pickedAssetId);
      return { uri, assetId: id, exifTime, location, release: () => {} };
    },
    createThumbnail: renderThumbnail,
  };
}

async function simulateFault(fault: Fault | undefined, operation: string): Promise<void> {
  if (fault === "error") throw new Error(`${operation} failed`);
  if (fault === "storageFull") throw new Error(`${operation} failed: ENOSPC`);
  if (fault === "hang") await new Promise(() => {});
}
