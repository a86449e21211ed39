import { createEmitter } from "@/lib/createEmitter";

import type { NetworkStatus } from "./NetworkStatus";

export interface MutableNetworkStatus extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

/** Creates a status that starts online, so that no banner flashes before the first report. */
export function createNetworkStatus(): MutableNetworkStatus {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
