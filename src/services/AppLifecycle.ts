import type { Unsubscribe } from "@/lib/createEmitter";

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}
