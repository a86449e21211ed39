// One suite for the in-memory fake and the real server, so that Jest's fake stays faithful.
// It opens no browser; it runs here because Playwright starts the server.
import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { createHttpClient } from "@/api/createHttpClient";
import { createSyncApi, type SyncApi } from "@/api/createSyncApi";
import type { JournalRecord } from "@/api/syncSchemas";

import { APP_REDIRECT_URI, fetchSignInCode } from "../../dev/backend/signIn";
import { createFakeSyncServer } from "../../test/fakes/createFakeSyncServer";
import { buildPhotoRecord, buildPlaceRecord } from "../../test/sync/wireRecords";
import { API_URL } from "../support/addresses";

interface Implementation {
  name: string;
  api: SyncApi;
  issueCode(authorizationUrl: string, subject: string): string | Promise<string>;
}

const fakeServer = createFakeSyncServer();
const IMPLEMENTATIONS: Implementation[] = [
  { name: "the fake", api: fakeServer, issueCode: fakeServer.issueCode },
  { name: "the server", api: createSyncApi(createHttpClient(API_URL)), issueCode: fetchSignInCode },
];

const EARLIER = "2026-01-01T00:00:00.000Z";
const LATER = "2026-01-01T00:00:00.001Z";
const JPEG_BYTES = readFileSync(`${__dirname}/../../dev/photos/samples/dandelions.jpg`);

function createToken(): string {
  return randomBytes(32).toString("hex");
}

async function expectError(request: Promise<unknown>, status: number, code: string): Promise<void> {
  await expect(request).rejects.toMatchObject({ status, code });
}

for (const { name, api, issueCode } of IMPLEMENTATIONS) {
  test.describe(name, () => {
    let subject: string;
    let token: string;
    let journalId: string;

    async function requestCode(installToken: string, codeSubject = subject): Promise<string> {
      return issueCode(await api.startSignIn(installToken, APP_REDIRECT_URI), codeSubject);
    }

    async function signIn(installSubject = subject) {
      const newToken = createToken();
      const code = await requestCode(newToken, installSubject);
      return { token: newToken, journalId: await api.exchangeCode(newToken, code) };
    }

    async function pushStatuses(records: JournalRecord[]): Promise<string[]> {
      return (await api.pushRecords(token, records)).map(({ status }) => status);
    }

    test.beforeEach(async () => {
      subject = randomUUID();
      ({ token, journalId } = await signIn());
    });

    test("refuses a code that another install requested", async () => {
      const code = await requestCode(createToken());
      await expectError(api.exchangeCode(createToken(), code), 400, "invalid_sign_in");
    });

    test("refuses a used code", async () => {
      const code = await requestCode(token);
      await api.exchangeCode(token, code);
      await expectError(api.exchangeCode(token, code), 400, "invalid_sign_in");
    });

    test("refuses a token after its sign-out, which is repeatable", async () => {
      await api.signOut(token);
      await api.signOut(token);
      await expectError(api.pullRecords(token, null), 401, "unauthorized");
    });

    test("returns each kind of record as it was pushed, in order", async () => {
      const list = { name: "Trips", color: "#2470CC", builtIn: false, sortOrder: 4 };
      const records: JournalRecord[] = [
        buildPhotoRecord(),
        buildPlaceRecord({ title: "🌍".repeat(120), visitedAt: "2025-12-03" }),
        { entity: "list", id: randomUUID(), ...list, updatedAt: EARLIER, deletedAt: null },
        { entity: "place", id: randomUUID(), updatedAt: LATER, deletedAt: EARLIER },
      ];
      await api.pushRecords(token, records);
      expect(await api.pullRecords(token, null)).toMatchObject({ records, hasMore: false });
    });

    test("keeps journals apart", async () => {
      await api.pushRecords(token, [buildPlaceRecord()]);
      const stranger = await signIn(randomUUID());
      expect((await api.pullRecords(stranger.token, null)).records).toEqual([]);
    });

    for (const updatedAt of [EARLIER, LATER]) {
      test(`answers a version of ${updatedAt} with the stored one of ${LATER}`, async () => {
        const record = buildPlaceRecord({ updatedAt: LATER });
        await api.pushRecords(token, [record]);
        const results = await api.pushRecords(token, [{ ...record, title: "Other", updatedAt }]);
        expect(results).toEqual([{ status: "stale", record }]);
      });
    }

    test("never changes a photo record", async () => {
      const record = buildPhotoRecord();
      await api.pushRecords(token, [record]);
      const results = await api.pushRecords(token, [{ ...record, takenAt: null }]);
      expect(results).toEqual([{ status: "stale", record }]);
    });

    test("accepts the latest copy of a repeated id", async () => {
      const record = buildPlaceRecord({ updatedAt: EARLIER });
      const latest = { ...record, updatedAt: LATER };
      expect(await pushStatuses([record, latest, latest])).toEqual(["stale", "accepted", "stale"]);
    });

    test("answers an empty push with no results", async () => {
      expect(await pushStatuses([])).toEqual([]);
    });

    for (const fields of [{ title: "" }, { title: "a\0" }, { notes: "\ud800" }, { latitude: 91 }]) {
      test(`refuses only the record with ${JSON.stringify(fields)}`, async () => {
        const records = [buildPlaceRecord(fields), buildPlaceRecord()];
        expect(await pushStatuses(records)).toEqual(["invalid", "accepted"]);
      });
    }

    test("refuses a push of 501 records", async () => {
      const records = Array.from({ length: 501 }, buildPhotoRecord);
      await expectError(api.pushRecords(token, records), 422, "invalid_request");
    });

    test("splits a pull into pages of 500", async () => {
      const lastRecord = buildPlaceRecord();
      await api.pushRecords(token, Array.from({ length: 500 }, buildPhotoRecord));
      await api.pushRecords(token, [lastRecord]);
      const firstPage = await api.pullRecords(token, null);
      const secondPage = await api.pullRecords(token, firstPage.changeTag);
      expect(firstPage.hasMore).toBe(true);
      expect(secondPage).toMatchObject({ records: [lastRecord], hasMore: false });
    });

    test("has nothing new to pull after a repeated push", async () => {
      const records = [buildPhotoRecord(), buildPlaceRecord()];
      await api.pushRecords(token, records);
      const { changeTag } = await api.pullRecords(token, null);
      await api.pushRecords(token, records);
      expect(await api.pullRecords(token, changeTag)).toMatchObject({ records: [], changeTag });
    });

    test("signs out every install when the journal is deleted", async () => {
      const peer = await signIn();
      await api.deleteJournal(token);
      await expectError(api.pullRecords(peer.token, null), 401, "unauthorized");
    });

    test("gives a re-created journal the same id and expires its change tags", async () => {
      const { changeTag } = await api.pullRecords(token, null);
      await api.deleteJournal(token);
      const install = await signIn();
      expect(install.journalId).toBe(journalId);
      await expectError(api.pullRecords(install.token, changeTag), 410, "change_tag_expired");
    });

    test("returns an uploaded thumbnail as a JPEG", async () => {
      const photo = buildPhotoRecord();
      await api.pushRecords(token, [photo]);
      await api.uploadThumbnail(token, photo.id, JPEG_BYTES);
      const bytes = await api.downloadThumbnail(token, photo.id);
      expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
    });

    test("has no thumbnail before its upload", async () => {
      await expectError(api.downloadThumbnail(token, randomUUID()), 404, "not_found");
    });

    test("refuses a thumbnail before its photo record", async () => {
      const request = api.uploadThumbnail(token, randomUUID(), JPEG_BYTES);
      await expectError(request, 409, "photo_record_missing");
    });

    test("refuses a thumbnail that is not an image", async () => {
      const photo = buildPhotoRecord();
      await api.pushRecords(token, [photo]);
      await expectError(
        api.uploadThumbnail(token, photo.id, Uint8Array.of(1)),
        422,
        "invalid_image",
      );
    });

    test("notifies an install when it connects and after another install's push", async () => {
      const peer = await signIn();
      let eventCount = 0;
      const unsubscribe = api.subscribeToChanges(peer.token, () => (eventCount += 1));
      try {
        await expect.poll(() => eventCount).toBe(1);
        await api.pushRecords(token, [buildPlaceRecord()]);
        await expect.poll(() => eventCount).toBe(2);
      } finally {
        unsubscribe();
      }
    });
  });
}
