import { randomUUID } from "node:crypto";

import { ApiError } from "@/api/ApiError";
import type { SyncApi } from "@/api/createSyncApi";
import { MAX_PUSH_RECORD_COUNT } from "@/api/syncSchemas";

import { FakeJournal } from "./FakeJournal";

const MAX_PUSH_BYTES = 16 * 1024 * 1024;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export interface FakeSyncServer extends SyncApi {
  /** Does the browser's part of a sign-in as `subject`, and returns the code for the exchange. */
  issueCode(authorizationUrl: string, subject: string): string;
  /** Returns the journal of `subject`, which is created on first use. */
  getJournal(subject: string): FakeJournal;
  /** The subject of each signed-in token. */
  installs: Map<string, string>;
}

/** The sync API in memory. e2e/flows/syncContract.spec.ts holds it to the real server's behaviour. */
export function createFakeSyncServer(): FakeSyncServer {
  const journals = new Map<string, FakeJournal>();
  const installs = new Map<string, string>();
  const tokensByAuthorizationUrl = new Map<string, string>();
  const grantsByCode = new Map<string, { token?: string; subject: string }>();
  const sockets = new Set<{ token: string; listener: () => void }>();

  function getJournal(subject: string): FakeJournal {
    const journal = journals.get(subject) ?? new FakeJournal();
    journals.set(subject, journal);
    return journal;
  }

  function authorize(token: string): string {
    const subject = installs.get(token);
    if (subject === undefined) throw new ApiError("unauthorized", "token: not signed in", 401);
    return subject;
  }

  function notifyPeers(token: string): void {
    for (const socket of sockets) {
      const isPeer = socket.token !== token && installs.get(socket.token) === installs.get(token);
      if (isPeer) void Promise.resolve().then(socket.listener);
    }
  }

  return {
    installs,
    getJournal,
    issueCode(authorizationUrl, subject) {
      const code = randomUUID();
      grantsByCode.set(code, { token: tokensByAuthorizationUrl.get(authorizationUrl), subject });
      return code;
    },
    async startSignIn(token) {
      const authorizationUrl = `https://issuer.test/authorize?state=${randomUUID()}`;
      tokensByAuthorizationUrl.set(authorizationUrl, token);
      return authorizationUrl;
    },
    async exchangeCode(token, code) {
      const grant = grantsByCode.get(code);
      if (grant?.token !== token) throw new ApiError("invalid_sign_in", "code: not valid", 400);
      grantsByCode.delete(code);
      installs.set(token, grant.subject);
      return `journal-of-${grant.subject}`;
    },
    signOut: async (token) => void installs.delete(token),
    async deleteJournal(token) {
      const subject = authorize(token);
      notifyPeers(token);
      journals.delete(subject);
      for (const [installToken, installSubject] of installs) {
        if (installSubject === subject) installs.delete(installToken);
      }
    },
    async pushRecords(token, records) {
      const journal = getJournal(authorize(token));
      const body = JSON.stringify(records);
      if (Buffer.byteLength(body) > MAX_PUSH_BYTES) {
        throw new ApiError("payload_too_large", `body: over ${MAX_PUSH_BYTES} bytes`, 413);
      }
      if (records.length > MAX_PUSH_RECORD_COUNT) {
        throw new ApiError("invalid_request", `records: over ${MAX_PUSH_RECORD_COUNT} items`, 422);
      }
      const results = journal.push(JSON.parse(body));
      if (results.some(({ status }) => status === "accepted")) notifyPeers(token);
      return results;
    },
    pullRecords: async (token, since) => getJournal(authorize(token)).pull(since),
    async uploadThumbnail(token, photoId, bytes) {
      const journal = getJournal(authorize(token));
      if (JPEG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
        throw new ApiError("invalid_image", "body: not an image", 422);
      }
      if (!journal.findRecord("photo", photoId)) {
        throw new ApiError("photo_record_missing", "photoId: no such record", 409);
      }
      journal.thumbnails.set(photoId, bytes);
      notifyPeers(token);
    },
    async downloadThumbnail(token, photoId) {
      const bytes = getJournal(authorize(token)).thumbnails.get(photoId);
      if (!bytes) throw new ApiError("not_found", "photoId: no thumbnail", 404);
      return bytes;
    },
    subscribeToChanges(token, listener) {
      const socket = { token, listener };
      sockets.add(socket);
      void Promise.resolve().then(listener);
      return () => void sockets.delete(socket);
    },
  };
}
