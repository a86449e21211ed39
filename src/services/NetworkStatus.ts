import type { Unsubscribe } from "@/lib/createEmitter";

export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
