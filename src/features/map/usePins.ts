import { useMemo } from "react";
import { useStore } from "zustand";

import type { ProjectedPin } from "@/state/createPinsStore";
import { useRuntime } from "@/state/useRuntime";

import { filterPins } from "./filterPins";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function usePins(listId: string | null): readonly ProjectedPin[] {
  const state = useStore(useRuntime().stores.pins);
  return useMemo(() => filterPins(state.pins, listId), [state, listId]);
}
