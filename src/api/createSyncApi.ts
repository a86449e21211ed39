import type { AxiosInstance, AxiosRequestConfig, AxiosResponse, AxiosResponseHeaders } from "axios";

import type { Unsubscribe } from "@/lib/createEmitter";

import { ApiError } from "./ApiError";
import { parseResponse } from "./parseResponse";
import { subscribeToChanges } from "./subscribeToChanges";
import {
  createPushResponseSchema,
  exchangeResponseSchema,
  pullResponseSchema,
  signInResponseSchema,
  type JournalRecord,
  type PullPage,
  type PushResult,
} from "./syncSchemas";

/** The endpoints that take an install token. Each method rejects with `ApiError`. */
export interface SyncApi {
  /** Returns the URL to open in the system browser. */
  startSignIn(token: string, redirectUri: string): Promise<string>;
  /** Binds `token` to a journal and returns the journal's id. */
  exchangeCode(token: string, code: string): Promise<string>;
  signOut(token: string): Promise<void>;
  deleteJournal(token: string): Promise<void>;
  /** Returns one result for each record, in order. */
  pushRecords(token: string, records: readonly JournalRecord[]): Promise<PushResult[]>;
  pullRecords(token: string, since: string | null): Promise<PullPage>;
  uploadThumbnail(token: string, photoId: string, bytes: Uint8Array): Promise<void>;
  downloadThumbnail(token: string, photoId: string): Promise<Uint8Array>;
  subscribeToChanges(token: string, listener: () => void): Unsubscribe;
}

// The timeout covers the whole body, which can be a megabyte on a slow mobile connection.
const TRANSFER_TIMEOUT_MS = 60_000;
const JPEG_TYPE = "image/jpeg";

export function createSyncApi(client: AxiosInstance): SyncApi {
  function sendRequest(token: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return client.request({ ...config, headers });
  }

  function sendTransfer(token: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    return sendRequest(token, { ...config, timeout: TRANSFER_TIMEOUT_MS });
  }

  return {
    async startSignIn(token, redirectUri) {
      const request = { method: "POST", url: "/auth/sign-in", data: { redirectUri } };
      const response = await sendRequest(token, request);
      return parseResponse(response, signInResponseSchema).authorizationUrl;
    },
    async exchangeCode(token, code) {
      const request = { method: "POST", url: "/auth/exchange", data: { code } };
      return parseResponse(await sendRequest(token, request), exchangeResponseSchema).journalId;
    },
    async signOut(token) {
      assertNoContent(await sendRequest(token, { method: "POST", url: "/auth/sign-out" }));
    },
    async deleteJournal(token) {
      assertNoContent(await sendTransfer(token, { method: "DELETE", url: "/sync/journal" }));
    },
    async pushRecords(token, records) {
      const request = { method: "POST", url: "/sync/push", data: { records } };
      const response = await sendTransfer(token, request);
      return parseResponse(response, createPushResponseSchema(records.length)).results;
    },
    async pullRecords(token, since) {
      const response = await sendTransfer(token, { url: "/sync/pull", params: { since } });
      return parseResponse(response, pullResponseSchema);
    },
    async uploadThumbnail(token, photoId, bytes) {
      const response = await sendTransfer(token, {
        method: "PUT",
        url: `/media/${photoId}`,
        // React Native on Android refuses a binary body without a content type.
        headers: { "Content-Type": JPEG_TYPE },
        // axios sends a view's whole buffer, so the view is copied into one of its own size.
        data: new Uint8Array(bytes).buffer,
      });
      assertNoContent(response);
    },
    async downloadThumbnail(token, photoId) {
      const response = await sendTransfer(token, {
        url: `/media/${photoId}`,
        responseType: "arraybuffer",
        transformResponse: decodeErrorBody,
      });
      if (response.headers["content-type"] !== JPEG_TYPE) throw createForeignReplyError(response);
      return new Uint8Array(response.data as ArrayBuffer);
    },
    subscribeToChanges: (token, listener) => subscribeToChanges(client.getUri(), token, listener),
  };
}

/** With `responseType: "arraybuffer"`, the API's JSON errors also arrive as bytes. */
function decodeErrorBody(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const isJson = String(headers["content-type"]).startsWith("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** A Wi-Fi login page answers any request with status 200. */
function assertNoContent(response: AxiosResponse): void {
  if (response.status !== 204) throw createForeignReplyError(response);
}

function createForeignReplyError({ config, status }: AxiosResponse): ApiError {
  return new ApiError("unreachable", `Unexpected reply from ${config.url}`, status);
}
