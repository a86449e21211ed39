import { useMemo } from "react";
import { useStore } from "zustand";

import type { ProjectedPin } from "@/state/createPinsStore";
import { useRuntime } from "@/state/useRuntime";

import { filterPins } from "./filterPins";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function usePins(listId: string | null): readonly ProjectedPin[] {
  const pins = useStore(useRuntime().stores.pins, (state) => state.pins);
  return useMemo(() => filterPins(pins, listId), [pins, listId]);
}
