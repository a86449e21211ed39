import { createStore, type StoreApi } from "zustand/vanilla";

import { getRemainingAllowance } from "@/features/premium/freeLimits";
import type { PremiumGate } from "@/features/premium/usePremiumGate";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import type { Runtime } from "@/state/createRuntime";

import { createImportedPhotoIndex } from "./createImportedPhotoIndex";
import type { LocationLoader } from "./createLocationLoader";

export type SelectedAssets = ReadonlyMap<string, LibraryAsset>;

export interface PhotoSelection {
  store: StoreApi<{ selectedAssets: SelectedAssets }>;
  /**
   * Selects the assets that have a location. At the free limit it opens the Paywall, and selects
   * the rest after a purchase.
   */
  select(assets: readonly LibraryAsset[]): Promise<void>;
  deselect(assets: readonly LibraryAsset[]): void;
  /** False for an asset known to have no location. */
  isSelectable(asset: LibraryAsset): boolean;
  /** True when `assets` has selectable assets and they are all selected. */
  isFullySelected(assets: readonly LibraryAsset[]): boolean;
}

export function createPhotoSelection(
  { journal, stores }: Runtime,
  locations: LocationLoader,
  gate: Pick<PremiumGate, "ensurePremium">,
): PhotoSelection {
  const store = createStore<{ selectedAssets: SelectedAssets }>(() => ({
    selectedAssets: new Map(),
  }));

  function isSelectable(asset: LibraryAsset): boolean {
    return locations.getLocation(asset.id) !== null;
  }

  function addAssets(assets: readonly LibraryAsset[]): void {
    const selectedAssets = new Map(store.getState().selectedAssets);
    for (const asset of assets) selectedAssets.set(asset.id, asset);
    store.setState({ selectedAssets });
  }

  /** An asset that is already in the journal uses none of the allowance. */
  function findAssetsOverLimit(assets: readonly LibraryAsset[]): Set<LibraryAsset> {
    const { selectedAssets } = store.getState();
    const allowance = getRemainingAllowance(stores, "places");
    if (selectedAssets.size + assets.length <= allowance) return new Set();

    const importedPhotos = createImportedPhotoIndex(journal);
    const isNew = ({ id, creationTime }: LibraryAsset) =>
      !importedPhotos.has({
        assetId: id,
        takenTime: creationTime,
        location: locations.getLocation(id),
      });
    const usedCount = [...selectedAssets.values()].filter(isNew).length;
    return new Set(assets.filter(isNew).slice(Math.max(0, allowance - usedCount)));
  }

  return {
    store,
    isSelectable,
    isFullySelected(assets) {
      const isSelected = ({ id }: LibraryAsset) => store.getState().selectedAssets.has(id);
      return (
        assets.every((asset) => isSelected(asset) || !isSelectable(asset)) &&
        assets.some(isSelected)
      );
    },
    async select(assets) {
      await locations.load(assets.map(({ id }) => id));
      const { selectedAssets } = store.getState();
      const additions = assets.filter(
        (asset) => isSelectable(asset) && !selectedAssets.has(asset.id),
      );
      const assetsOverLimit = findAssetsOverLimit(additions);
      addAssets(additions.filter((asset) => !assetsOverLimit.has(asset)));
      if (assetsOverLimit.size > 0 && (await gate.ensurePremium("places"))) {
        addAssets([...assetsOverLimit]);
      }
    },
    deselect(assets) {
      const selectedAssets = new Map(store.getState().selectedAssets);
      for (const { id } of assets) selectedAssets.delete(id);
      store.setState({ selectedAssets });
    },
  };
}
