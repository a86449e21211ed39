import type { Pin } from "@/db/records";

/** Returns the pins in the list `listId`, or all of them when it is null. */
export function filterPins(pins: ReadonlyMap<string, Pin>, listId: string | null): Pin[] {
  const allPins = Array.from(pins.values());
  return listId === null ? allPins : allPins.filter(({ listIds }) => listIds.includes(listId));
}
