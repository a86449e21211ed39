import type { SyncApi } from "@/api/createSyncApi";

export function createFakeSyncApi(_network: unknown): SyncApi {
  return {};
}
