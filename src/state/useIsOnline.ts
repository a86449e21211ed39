import { useSyncExternalStore } from "react";

import { useRuntime } from "./useRuntime";

export function useIsOnline(): boolean {
  const { network } = useRuntime().services;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
