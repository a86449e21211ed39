import { ApiError } from "@/api/ApiError";
import type { SyncApi } from "@/api/createSyncApi";
import type { NetworkStatus } from "@/services/NetworkStatus";

import { createFakeSyncServer, type FakeSyncServer } from "./createFakeSyncServer";

export type SyncRequestName = Exclude<keyof SyncApi, "subscribeToChanges">;

export interface FakeSyncApi extends SyncApi {
  server: FakeSyncServer;
  /** Wraps every request. A test replaces it to delay a request, fail it or drop its reply. */
  intercept<Reply>(name: SyncRequestName, send: () => Promise<Reply>): Promise<Reply>;
}

/** One phone's connection to `server`, which fails while `network` is offline. */
export function createFakeSyncApi(
  network: NetworkStatus,
  server = createFakeSyncServer(),
): FakeSyncApi {
  async function sendRequest<Reply>(name: SyncRequestName, send: () => Promise<Reply>) {
    if (!network.isOnline()) throw new ApiError("unreachable", "Network Error");
    return api.intercept(name, send);
  }

  const api: FakeSyncApi = {
    server,
    intercept: (_name, send) => send(),
    startSignIn: (...values) => sendRequest("startSignIn", () => server.startSignIn(...values)),
    exchangeCode: (...values) => sendRequest("exchangeCode", () => server.exchangeCode(...values)),
    signOut: (token) => sendRequest("signOut", () => server.signOut(token)),
    deleteJournal: (token) => sendRequest("deleteJournal", () => server.deleteJournal(token)),
    pushRecords: (...values) => sendRequest("pushRecords", () => server.pushRecords(...values)),
    pullRecords: (...values) => sendRequest("pullRecords", () => server.pullRecords(...values)),
    uploadThumbnail: (...values) =>
      sendRequest("uploadThumbnail", () => server.uploadThumbnail(...values)),
    downloadThumbnail: (...values) =>
      sendRequest("downloadThumbnail", () => server.downloadThumbnail(...values)),
    subscribeToChanges: server.subscribeToChanges,
  };
  return api;
}
