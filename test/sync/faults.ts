import { sql } from "drizzle-orm";

import { ApiError } from "@/api/ApiError";

import type { TestRuntime } from "../createTestRuntime";
import type { SyncRequestName } from "../fakes/createFakeSyncApi";

export const UNREACHABLE = new ApiError("unreachable", "Network Error");

/** Rejects every `requestName` request with `error`, until `clearFaults`. */
export function failRequests(
  phone: TestRuntime,
  requestName: SyncRequestName,
  error = UNREACHABLE,
) {
  phone.services.syncApi.intercept = (name, send) =>
    name === requestName ? Promise.reject(error) : send();
}

/** Calls `listener` once, after the server has handled a request and before the phone has the reply. */
export function interceptReply(
  phone: TestRuntime,
  requestName: SyncRequestName,
  listener: () => unknown,
  skipCount = 0,
) {
  let remainingCount = skipCount;
  phone.services.syncApi.intercept = async (name, send) => {
    const reply = await send();
    if (name !== requestName || remainingCount-- > 0) return reply;
    clearFaults(phone);
    await listener();
    return reply;
  };
}

export function dropReply(phone: TestRuntime, requestName: SyncRequestName) {
  interceptReply(phone, requestName, () => Promise.reject(UNREACHABLE));
}

export function clearFaults(phone: TestRuntime) {
  phone.services.syncApi.intercept = (_name, send) => send();
}

/** Makes SQLite fail with "database or disk is full", and returns the function that frees space. */
export function fillDatabaseDisk({ journal }: TestRuntime, freePageCount = 0): () => void {
  const pageCount = journal.database.values<[number]>(sql`pragma page_count`)[0]?.[0] ?? 0;
  const setLimit = (limit: number) =>
    void journal.database.values(sql.raw(`pragma max_page_count = ${limit}`));
  setLimit(pageCount + freePageCount);
  return () => setLimit(1_000_000);
}
