import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { buildPlaceRecord } from "../../test/sync/wireRecords";
import { isAccessDenied } from "./ApiError";
import { createHttpClient } from "./createHttpClient";
import { createSyncApi, type SyncApi } from "./createSyncApi";

const JSON_HEADERS = { "content-type": "application/json" };
const HTML_HEADERS = { "content-type": "text/html" };

function createApi(status: number, data: unknown, headers: Record<string, string> = JSON_HEADERS) {
  const client = createHttpClient("https://api.test");
  const requests: InternalAxiosRequestConfig[] = [];
  client.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { status, statusText: "", data, headers, config };
    if (status >= 400) throw new AxiosError("Request failed", undefined, config, null, response);
    return response;
  };
  return { api: createSyncApi(client), requests };
}

const REQUESTS: Record<string, (api: SyncApi) => Promise<unknown>> = {
  startSignIn: (api) => api.startSignIn("token", "app://sign-in"),
  exchangeCode: (api) => api.exchangeCode("token", "code"),
  signOut: (api) => api.signOut("token"),
  deleteJournal: (api) => api.deleteJournal("token"),
  pushRecords: (api) => api.pushRecords("token", []),
  pullRecords: (api) => api.pullRecords("token", null),
  uploadThumbnail: (api) => api.uploadThumbnail("token", "id", Uint8Array.of(1)),
  downloadThumbnail: (api) => api.downloadThumbnail("token", "id"),
};

it.each(Object.entries(REQUESTS))(
  "%s is unreachable behind a Wi-Fi login page",
  async (_, send) => {
    const { api } = createApi(200, "<html>Log in</html>", HTML_HEADERS);
    await expect(send(api)).rejects.toMatchObject({ code: "unreachable" });
  },
);

it.each([
  [401, { code: "unauthorized", message: "Not signed in" }, true],
  [401, "<html>Log in</html>", false],
  [403, { code: "portal_login_required", message: "Log in" }, false],
])("for status %i with body %j, isAccessDenied is %s", async (status, body, expected) => {
  const { api } = createApi(status, body);
  expect(await api.pullRecords("token", null).catch(isAccessDenied)).toBe(expected);
});

it("reads Retry-After", async () => {
  const body = { code: "rate_limited", message: "Slow down" };
  const { api } = createApi(429, body, { "retry-after": "7" });
  await expect(api.pullRecords("token", null)).rejects.toMatchObject({ retryAfterMs: 7_000 });
});

it("uploads only the bytes of a view, not its whole buffer", async () => {
  const { api, requests } = createApi(204, "");
  await api.uploadThumbnail("token", "id", Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  expect([...new Uint8Array(requests[0]?.data)]).toEqual([2, 3]);
});

it("refuses a push reply that lacks a result", async () => {
  const { api } = createApi(200, { results: [] });
  const request = api.pushRecords("token", [buildPlaceRecord()]);
  await expect(request).rejects.toMatchObject({ code: "unreachable" });
});

it("refuses a pulled photoId that could leave the thumbnail directory", async () => {
  const records = [buildPlaceRecord({ photoId: "../../roamink.db" })];
  const { api } = createApi(200, { records, changeTag: "tag", hasMore: false });
  await expect(api.pullRecords("token", null)).rejects.toMatchObject({ code: "unreachable" });
});
