import { createStore, type StoreApi } from "zustand/vanilla";

import type { Coordinate } from "@/lib/coordinates";

/** What the Map tab shows, including what other screens request of it. */
export interface MapState {
  mode: "flat" | "globe";
  /** Coordinates to bring into view. The map resets it to null once it has moved. */
  fitRequest: { coordinates: readonly Coordinate[]; maxZoom?: number } | null;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore<MapState>(() => ({ mode: "flat", fitRequest: null }));
}
