import PQueue from "p-queue";
import pTimeout from "p-timeout";

import type { Coordinate } from "@/lib/coordinates";
import { createEmitter, type Unsubscribe } from "@/lib/createEmitter";
import type { PhotoLibrary } from "@/services/PhotoLibrary";

import { parsePhotoLocation } from "../parsePhotoLocation";

export const MAX_CONCURRENT_READS = 6;
export const LOCATION_TIMEOUT_MS = 5_000;
const VISIBLE_PRIORITY = 1;

export interface LocationLoader {
  /** Returns null for an asset without a location, and undefined until a read has succeeded. */
  getLocation(assetId: string): Coordinate | null | undefined;
  /** Reads a visible asset ahead of the others, unless the subscription ends before its turn. */
  subscribe(assetId: string, listener: () => void): Unsubscribe;
  /** Resolves when each asset has been tried once. */
  load(assetIds: readonly string[]): Promise<void>;
  /** Drops the reads that have not started. */
  clearQueue(): void;
}

/** Reads each location once: on Android a read opens the file. */
export function createLocationLoader(library: PhotoLibrary): LocationLoader {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_READS });
  const reads = new Map<string, Promise<void>>();
  const locations = new Map<string, Coordinate | null>();
  const changes = createEmitter<string>();

  async function readLocation(assetId: string): Promise<void> {
    try {
      const rawLocation = await pTimeout(library.readLocation(assetId), {
        milliseconds: LOCATION_TIMEOUT_MS,
      });
      locations.set(assetId, parsePhotoLocation(rawLocation));
      changes.emit(assetId);
    } catch {
      // The asset stays selectable. The import reads it again and reports a failure.
    }
  }

  function readOnce(assetId: string): Promise<void> {
    const read = reads.get(assetId) ?? readLocation(assetId);
    reads.set(assetId, read);
    return read;
  }

  return {
    getLocation: (assetId) => locations.get(assetId),
    subscribe(assetId, listener) {
      let isVisible = true;
      if (!reads.has(assetId)) {
        void queue.add(async () => isVisible && readOnce(assetId), { priority: VISIBLE_PRIORITY });
      }
      const unsubscribe = changes.subscribe((changedId) => {
        if (changedId === assetId) listener();
      });
      return () => {
        isVisible = false;
        unsubscribe();
      };
    },
    async load(assetIds) {
      await Promise.all(assetIds.map((id) => reads.get(id) ?? queue.add(() => readOnce(id))));
    },
    clearQueue: () => queue.clear(),
  };
}
