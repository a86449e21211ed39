import type { Stores } from "@/state/createRuntime";

export const FREE_LIMITS = { places: 50, lists: 2 } as const;

export type LimitedResource = keyof typeof FREE_LIMITS;

/** Counts what the free limits apply to: all live places, and the lists that are not built in. */
export function countUsage(stores: Stores, resource: LimitedResource): number {
  return resource === "places"
    ? stores.pins.getState().pins.size
    : stores.lists.getState().lists.filter((list) => !list.builtIn).length;
}

/** Returns how many more the user may add. Sync, restore and migration are never limited. */
export function getRemainingAllowance(stores: Stores, resource: LimitedResource): number {
  if (stores.settings.getState().premiumActive) return Infinity;
  return Math.max(0, FREE_LIMITS[resource] - countUsage(stores, resource));
}
