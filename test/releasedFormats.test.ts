// Users keep these files, so every later release must open them. Never regenerate a released one.
import { readFileSync } from "node:fs";
import path from "node:path";

import { findLivePlaces } from "@/db/findLivePlaces";
import { syncRecordsTable } from "@/db/schema";

import { createHeadlessServices } from "./createHeadlessServices";
import { createTestRuntime, type TestRuntime } from "./createTestRuntime";
import { restoreText } from "./documents";
import { PARIS, PARIS_ADDRESS, TOKYO } from "./factories";
import { openTestDatabase } from "./openTestDatabase";

const LIST_ID = "00000000-0000-4000-8000-000000000001";
const PHOTO_ID = "00000000-0000-4000-8000-000000000002";
const DELETED_PLACE_ID = "00000000-0000-4000-8000-000000000005";

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, "fixtures", fileName));
}

async function openDatabaseV1(): Promise<TestRuntime> {
  const database = openTestDatabase(readFixture("database-v1.sqlite"));
  return createTestRuntime({ ...createHeadlessServices(), openDatabase: async () => database });
}

async function restoreBackupV1(): Promise<TestRuntime> {
  const runtime = await createTestRuntime();
  await restoreText(runtime, readFixture("backup-v1.json").toString());
  return runtime;
}

describe.each([
  ["database", openDatabaseV1],
  ["backup", restoreBackupV1],
])("a version 1 %s", (_name, openFixture) => {
  it("keeps its places", async () => {
    const { journal } = await openFixture();
    expect(findLivePlaces(journal.database)).toMatchObject([
      { ...TOKYO, title: "東京駅", visitedAt: "2025-12-03", photoId: null },
      {
        ...PARIS,
        ...PARIS_ADDRESS,
        title: "Café",
        notes: "Two lines\n☕",
        listIds: [LIST_ID],
        photoId: PHOTO_ID,
        updatedAt: "2026-10-15T12:00:00.000Z",
      },
    ]);
  });

  it("keeps its lists", async () => {
    const { journal } = await openFixture();
    const names = journal.lists.findLive().map(({ name }) => name);
    expect(names).toEqual(["Memories", "Nature", "Trips", "Restaurants", "Coffee"]);
  });

  it("keeps its photo", async () => {
    const { journal } = await openFixture();
    expect(journal.photos.findById(PHOTO_ID)).toMatchObject({
      takenAt: "2026-09-14T10:00:00.000Z",
    });
  });
});

it("restores a version 1 backup's thumbnail as a JPEG", async () => {
  const { journal, services } = await restoreBackupV1();
  const bytes = await services.files.readBytes(journal.photos.findById(PHOTO_ID)!.thumbnailPath);
  expect([...bytes.slice(0, 2), ...bytes.slice(-2)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

it("keeps a version 1 database's unsynced deletion queued", async () => {
  const { journal } = await openDatabaseV1();
  expect(journal.database.select().from(syncRecordsTable).all()).toContainEqual(
    expect.objectContaining({ recordId: DELETED_PLACE_ID, pending: true }),
  );
});
