import type { AxiosInstance } from "axios";

export type SyncApi = object;

export function createSyncApi(client: AxiosInstance): SyncApi {
  return { client };
}
