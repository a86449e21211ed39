import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Coordinate } from "@/lib/coordinates";
import { useRuntime } from "@/state/useRuntime";

import { DROP_DURATION_MS } from "./DroppingPin";
import type { MainCamera } from "./useMainCamera";

export interface DraftPin {
  coordinate: Coordinate;
  listIds: readonly string[];
  /** False during the drop animation, for which the camera holds still. */
  hasLanded: boolean;
}

/** Android runs a view command before a prop update, and a new `mapPadding` stops an animation. */
const PADDING_DELAY_MS = 50;

/** Returns the pin of the New Place sheet while it is open, and keeps the camera on it. */
export function useDraftPin({ isReady, moveCamera }: MainCamera): DraftPin | undefined {
  const draftStore = useRuntime().stores.draft;
  const coordinate = useStore(
    draftStore,
    useShallow(({ draft }) => (draft?.placeId === null ? draft.values.coordinate : undefined)),
  );
  const listIds = useStore(
    draftStore,
    useShallow(({ draft }) => draft?.values.listIds ?? []),
  );
  const isOpen = coordinate !== undefined;
  const [hasLanded, setHasLanded] = useState(false);
  const lastCoordinate = useRef<Coordinate>(undefined);

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => setHasLanded(true), DROP_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setHasLanded(false);
    };
  }, [isOpen]);

  // Also runs when the sheet closes, which brings the pin from the top strip back to the centre.
  useEffect(() => {
    if (hasLanded && coordinate) lastCoordinate.current = coordinate;
    const center = lastCoordinate.current;
    if (!isReady || !center) return;
    const timer = setTimeout(() => {
      moveCamera({ center });
      if (!coordinate) lastCoordinate.current = undefined;
    }, PADDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, hasLanded, coordinate, moveCamera]);

  return coordinate && { coordinate, listIds, hasLanded };
}
