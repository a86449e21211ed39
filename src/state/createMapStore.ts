import { createStore, type StoreApi } from "zustand/vanilla";

import type { Coordinate } from "@/lib/coordinates";

/** What the main map shows, including what other screens request of it. */
export interface MapState {
  mode: "flat" | "globe";
  /** Coordinates to bring into view. The map resets it to null once it has moved. */
  fitRequest: readonly Coordinate[] | null;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore<MapState>(() => ({ mode: "flat", fitRequest: null }));
}
