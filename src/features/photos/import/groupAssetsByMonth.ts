import { startOfMonth } from "date-fns/startOfMonth";

import type { LibraryAsset } from "@/services/PhotoLibrary";

export interface AssetMonth {
  /** The month's first instant in the device's time zone, or null for assets without a date. */
  startTime: number | null;
  assets: LibraryAsset[];
}

/** `assets` must be sorted newest first. */
export function groupAssetsByMonth(assets: readonly LibraryAsset[]): AssetMonth[] {
  const months: AssetMonth[] = [];
  const undatedAssets: LibraryAsset[] = [];
  let month: { startTime: number; assets: LibraryAsset[] } | undefined;

  for (const asset of assets) {
    if (asset.creationTime === null) {
      undatedAssets.push(asset);
      continue;
    }
    if (!month || asset.creationTime < month.startTime) {
      month = { startTime: startOfMonth(asset.creationTime).getTime(), assets: [] };
      months.push(month);
    }
    month.assets.push(asset);
  }
  if (undatedAssets.length > 0) months.push({ startTime: null, assets: undatedAssets });
  return months;
}
