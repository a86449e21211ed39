import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { findLivePlaces } from "@/db/findLivePlaces";
import { EPOCH_TIMESTAMP } from "@/db/timestamps";

import { generateLegacyEntries } from "../../../dev/sample/generateLegacyEntries";
import { createTestRuntime } from "../../../test/createTestRuntime";
import {
  createStallingProgress,
  ignoreProgress,
  readJournalSnapshot,
} from "../../../test/documents";
import { migrateLegacyStore } from "./migrateLegacyStore";
import { LEGACY_STORAGE_KEY } from "./readLegacyStore";

const POSITION = { lat: 48.8566, lng: 2.3522 };
const PHOTO_URI = "file:///legacy/1.jpg";

async function createLegacyPhone(entries: unknown) {
  const runtime = await createTestRuntime();
  const text = typeof entries === "string" ? entries : JSON.stringify(entries);
  await runtime.services.keyValueStorage.setItem(LEGACY_STORAGE_KEY, text);
  runtime.services.files.externalFiles.set(PHOTO_URI, Uint8Array.of(1));
  return runtime;
}

async function migrateEntries(entries: unknown[]) {
  const runtime = await createLegacyPhone(entries);
  const result = await migrateLegacyStore(runtime, ignoreProgress);
  return { ...runtime, runtime, result, places: findLivePlaces(runtime.journal.database) };
}

describe("an entry", () => {
  it("becomes a legacy place that waits for geocoding and loses against any edit", async () => {
    const { places } = await migrateEntries([{ ...POSITION, name: "Café", note: "Lovely" }]);
    expect(places).toMatchObject([
      {
        title: "Café",
        notes: "Lovely",
        latitude: 48.8566,
        longitude: 2.3522,
        source: "legacy",
        geocodeState: "pending",
        updatedAt: EPOCH_TIMESTAMP,
      },
    ]);
  });

  it.each<[object, object]>([
    [
      { lat: "48.5", lng: " -2,25 " },
      { latitude: 48.5, longitude: -2.25 },
    ],
    [
      { lat: 0, lng: 1e-7 },
      { latitude: 0, longitude: 1e-7 },
    ],
    [{ date: "2025-12-03" }, { visitedAt: "2025-12-03" }],
    [{ date: "2025-12-03T23:30:00-11:00" }, { visitedAt: "2025-12-03" }],
    [{ date: new Date(2025, 11, 3, 23, 30).toISOString() }, { visitedAt: "2025-12-03" }],
    [{ date: new Date(2025, 11, 3, 0, 30).getTime() }, { visitedAt: "2025-12-03" }],
    [{ date: String(new Date(1965, 0, 2).getTime()) }, { visitedAt: "1965-01-02" }],
    [{ date: null }, { visitedAt: "2026-10-15", notes: "" }],
    [{ date: "last May" }, { visitedAt: "2026-10-15", notes: "Saved date: last May" }],
    [{ date: 1764720000 }, { visitedAt: "2026-10-15", notes: "Saved date: 1764720000" }],
    [{ name: "  " }, { title: "Untitled place" }],
    [{ name: 1984 }, { title: "1984" }],
    [{ name: "A\0\ud800B" }, { title: "AB" }],
    [{ category: "tRaVeL" }, { listIds: [BUILT_IN_LIST_IDS.travel] }],
  ])("with %j gives %j", async (fields, expected) => {
    expect((await migrateEntries([{ ...POSITION, ...fields }])).places).toMatchObject([expected]);
  });

  it("moves the rest of an overlong name to the notes", async () => {
    const { places } = await migrateEntries([{ ...POSITION, name: "😀".repeat(122), note: "Hi" }]);
    expect(places).toMatchObject([{ title: "😀".repeat(120), notes: "😀😀\n\nHi" }]);
  });

  it("reports notes that it had to shorten", async () => {
    const { places, result } = await migrateEntries([{ ...POSITION, note: "x".repeat(5_001) }]);
    expect([places[0]?.notes.length, result?.shortenedNotesCount]).toEqual([5_000, 1]);
  });

  it.each([null, 7, {}, { lat: "", lng: "" }, { lat: 91, lng: 0 }, { lat: true, lng: [1] }])(
    "%j is counted as unusable and blocks no other",
    async (entry) => {
      const { result } = await migrateEntries([entry, POSITION]);
      expect(result).toMatchObject({ placeCount: 1, unusableNames: [""] });
    },
  );

  it("stays apart from an identical one", async () => {
    expect((await migrateEntries([POSITION, POSITION])).places).toHaveLength(2);
  });

  it("has the same ids in every release", async () => {
    const { places } = await migrateEntries([
      { ...POSITION, category: "Pubs", photoUri: PHOTO_URI },
    ]);
    expect(places).toMatchObject([
      {
        id: "9599560b-0059-5bc3-b3c4-8dfa9f3db4e4",
        photoId: "3659fc14-dd71-57a4-873f-6f9ea2ae5323",
        listIds: ["916f55b2-af27-5b35-acf5-586d7b46ff2d"],
      },
    ]);
  });
});

describe("a category", () => {
  it("creates one list for all its spellings, beyond the free limit", async () => {
    const categories = ["Pubs", "PUBS ", "Parks", "x".repeat(41)];
    const { journal } = await migrateEntries(
      categories.map((category) => ({ ...POSITION, category })),
    );
    const names = journal.lists.findLive().map(({ name }) => name);
    expect(names.slice(4)).toEqual(["Pubs", "Parks", "x".repeat(40)]);
  });
});

describe("a photo", () => {
  it("is carried with its thumbnail", async () => {
    const { journal, services, places } = await migrateEntries([
      { ...POSITION, photoUri: PHOTO_URI },
    ]);
    const photo = journal.photos.findById(places[0]!.photoId!);
    expect(services.files.exists(photo!.thumbnailPath)).toBe(true);
  });

  it("that is missing is counted, and its place is carried", async () => {
    const { result } = await migrateEntries([{ ...POSITION, photoUri: "file:///gone.jpg" }]);
    expect(result).toMatchObject({ placeCount: 1, missingPhotoCount: 1 });
  });

  it("is found after iOS has moved the app's container", async () => {
    const containers = "file:///var/mobile/Containers/Data/Application";
    const runtime = await createLegacyPhone([
      { ...POSITION, photoUri: `${containers}/OLD/Documents/1.jpg` },
    ]);
    runtime.services.files.getUri = (path) => `${containers}/NEW/Documents/${path}`;
    runtime.services.files.externalFiles.set(`${containers}/NEW/Documents/1.jpg`, Uint8Array.of(1));

    const result = await migrateLegacyStore(runtime, ignoreProgress);

    expect(result?.missingPhotoCount).toBe(0);
  });

  it("is not dropped when the disk is full", async () => {
    const runtime = await createLegacyPhone([{ ...POSITION, photoUri: PHOTO_URI }]);
    runtime.services.files.fillDiskAfter(0);
    await expect(migrateLegacyStore(runtime, ignoreProgress)).rejects.toThrow("ENOSPC");
    expect(findLivePlaces(runtime.journal.database)).toEqual([]);
  });
});

describe("a run", () => {
  it("never modifies the legacy store", async () => {
    const entries = [POSITION, { name: "Nowhere" }];
    const { services } = await migrateEntries(entries);
    expect(await services.keyValueStorage.getItem(LEGACY_STORAGE_KEY)).toBe(
      JSON.stringify(entries),
    );
  });

  it("has nothing to report on a fresh install", async () => {
    expect(await migrateLegacyStore(await createTestRuntime(), ignoreProgress)).toBeNull();
  });

  it.each(['[{"lat":', '{"lat":1}', ""])(
    "leaves migrationDone false for the store %j",
    async (text) => {
      const runtime = await createLegacyPhone(text);
      await expect(migrateLegacyStore(runtime, ignoreProgress)).rejects.toThrow();
      expect(runtime.stores.settings.getState().migrationDone).toBe(false);
    },
  );

  it.each([1, 3, 101, 200])("killed at entry %d resumes to the same journal", async (callCount) => {
    const entries = generateLegacyEntries(200).map((entry) => ({ ...entry, photoUri: PHOTO_URI }));
    const uninterrupted = await migrateEntries(entries);
    const runtime = await createLegacyPhone(entries);
    const { reportProgress, stalled } = createStallingProgress(callCount);
    void migrateLegacyStore(runtime, reportProgress);
    await stalled;

    const relaunched = await createTestRuntime(runtime.services);
    const result = await migrateLegacyStore(relaunched, ignoreProgress);

    expect(result).toEqual(uninterrupted.result);
    expect(await readJournalSnapshot(relaunched)).toEqual(await readJournalSnapshot(uninterrupted));
  });

  it("does not revive a place that was deleted since an earlier run", async () => {
    const { runtime, journal, places } = await migrateEntries([POSITION]);
    journal.places.remove(places[0]!.id);
    await migrateLegacyStore(runtime, ignoreProgress);
    expect(findLivePlaces(journal.database)).toEqual([]);
  });
});
