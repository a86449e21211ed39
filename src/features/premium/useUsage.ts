import { useStore } from "zustand";

import { useRuntime } from "@/state/useRuntime";

import { countUsage, type LimitedResource } from "./freeLimits";

export function useUsage(resource: LimitedResource): number {
  const { stores } = useRuntime();
  const store = resource === "places" ? stores.pins : stores.lists;
  return useStore(store, () => countUsage(stores, resource));
}
