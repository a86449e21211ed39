import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SyncController } from "./createSyncController";
import type { SyncStatus } from "./SyncStatus";

export const SyncControllerContext = createContext<SyncController | null>(null);

export function useSyncController(): SyncController {
  const controller = use(SyncControllerContext);
  if (!controller) throw new Error("useSyncController must be called below SyncProvider");
  return controller;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncController().status);
}
