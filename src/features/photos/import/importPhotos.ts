import pTimeout from "p-timeout";

import type { Place } from "@/db/records";
import { getRemainingAllowance } from "@/features/premium/freeLimits";
import { isStorageFullError } from "@/services/isStorageFullError";
import type { LibraryAsset } from "@/services/PhotoLibrary";
import type { Runtime } from "@/state/createRuntime";

import { removePhotoFiles } from "../photoFiles";
import { createImportedPhotoIndex } from "./createImportedPhotoIndex";
import { prepareAsset, type Preparation, type PreparedAsset } from "./prepareAsset";

/** One transaction, and so one update of the map, stores this many places. */
export const COMMIT_BATCH_SIZE = 20;
export const ASSET_TIMEOUT_MS = 30_000;

export interface ImportOptions {
  assets: readonly LibraryAsset[];
  listIds: string[];
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface ImportResult {
  places: Place[];
  alreadyAddedCount: number;
  noLocationCount: number;
  failedAssets: LibraryAsset[];
  /** The assets that `stopReason` kept from being imported. */
  remainingAssets: LibraryAsset[];
  stopReason: "cancelled" | "storageFull" | "limitReached" | null;
}

/**
 * Creates a place for each asset, one at a time because a decoded photo can take 200 MB.
 * Files are written before records, so a kill leaves only files, which `cleanUpPhotos` removes.
 */
export async function importPhotos(
  runtime: Runtime,
  options: ImportOptions,
): Promise<ImportResult> {
  const { journal, services, stores } = runtime;
  const { listIds, signal, onProgress } = options;
  const assets = [...new Map(options.assets.map((asset) => [asset.id, asset])).values()];
  const importedPhotos = createImportedPhotoIndex(journal);
  const batch: PreparedAsset[] = [];
  const result: ImportResult = {
    places: [],
    alreadyAddedCount: options.assets.length - assets.length,
    noLocationCount: 0,
    failedAssets: [],
    remainingAssets: [],
    stopReason: null,
  };

  function stopImport(reason: ImportResult["stopReason"], remaining: LibraryAsset[]): void {
    result.stopReason = reason;
    result.remainingAssets.push(...remaining);
  }

  function recordFailure(error: unknown, failedAssets: LibraryAsset[]): void {
    if (isStorageFullError(services.files, error)) stopImport("storageFull", failedAssets);
    else result.failedAssets.push(...failedAssets);
  }

  function discardPreparation(preparation: Preparation): void {
    if (typeof preparation === "object") removePhotoFiles(services.files, preparation.photo);
  }

  function recordPreparation(preparation: Preparation): void {
    if (preparation === "alreadyAdded") result.alreadyAddedCount += 1;
    else if (preparation === "noLocation") result.noLocationCount += 1;
    else if (batch.length < getRemainingAllowance(stores, "places")) batch.push(preparation);
    else {
      discardPreparation(preparation);
      stopImport("limitReached", [preparation.asset]);
    }
  }

  async function processAsset(asset: LibraryAsset): Promise<void> {
    const preparation = prepareAsset(runtime, asset, importedPhotos);
    try {
      recordPreparation(await pTimeout(preparation, { milliseconds: ASSET_TIMEOUT_MS, signal }));
    } catch (error) {
      // A native call cannot be interrupted, so it can still finish and write files.
      preparation.then(discardPreparation, () => {});
      if (signal?.aborted) stopImport("cancelled", [asset]);
      else recordFailure(error, [asset]);
    }
  }

  function commitBatch(): void {
    const entries = batch.splice(0);
    try {
      const places = journal.transact(() => {
        journal.photos.write(entries.map(({ photo }) => photo));
        return entries.map(({ placeFields }) => journal.places.create({ ...placeFields, listIds }));
      });
      result.places.push(...places);
    } catch (error) {
      entries.forEach(discardPreparation);
      recordFailure(
        error,
        entries.map(({ asset }) => asset),
      );
    }
  }

  for (const [index, asset] of assets.entries()) {
    if (result.stopReason) {
      result.remainingAssets.push(asset);
      continue;
    }
    await processAsset(asset);
    if (batch.length === COMMIT_BATCH_SIZE) commitBatch();
    onProgress?.(index + 1);
  }
  if (batch.length > 0) commitBatch();
  return result;
}
