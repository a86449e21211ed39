import type { ProjectedPin } from "@/state/createPinsStore";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function filterPins(
  pins: ReadonlyMap<string, ProjectedPin>,
  listId: string | null,
): ProjectedPin[] {
  const allPins = Array.from(pins.values());
  return listId === null ? allPins : allPins.filter(({ listIds }) => listIds.includes(listId));
}
