import { createStore, type StoreApi } from "zustand/vanilla";

import type { Coordinate } from "@/lib/coordinates";

export interface DraftPin {
  coordinate: Coordinate;
  listIds: readonly string[];
  /** The height of the map above the sheet, from the top of the screen. */
  visibleHeight: number;
}

/** What the main map shows, including what other screens request of it. */
export interface MapState {
  mode: "flat" | "globe";
  /** Coordinates to bring into view. The map resets it to null once it has moved. */
  fitRequest: readonly Coordinate[] | null;
  draftPin: DraftPin | null;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore<MapState>(() => ({ mode: "flat", fitRequest: null, draftPin: null }));
}
