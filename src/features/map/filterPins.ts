import type { PinLookup, ProjectedPin } from "@/state/createPinsStore";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function filterPins(pins: PinLookup, listId: string | null): ProjectedPin[] {
  const allPins = Array.from(pins.values());
  return listId === null ? allPins : allPins.filter(({ listIds }) => listIds.includes(listId));
}
