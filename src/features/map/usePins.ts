import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";

import type { Pin } from "@/db/records";
import { useRuntime } from "@/state/useRuntime";

import { filterPins } from "./filterPins";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function usePins(listId: string | null): readonly Pin[] {
  // Deferred, so that a burst of writes such as an import yields to the screen that shows it.
  const pins = useDeferredValue(useStore(useRuntime().stores.pins, (state) => state.pins));
  return useMemo(() => filterPins(pins, listId), [pins, listId]);
}
