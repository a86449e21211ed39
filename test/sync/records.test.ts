import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { PENDING_ADDRESS } from "@/db/createPlaceRepository";
import { findRejectedRecords } from "@/db/findRejectedRecords";
import { countPendingChanges } from "@/db/syncQueue";
import { startGeocodingQueue } from "@/features/geocoding/startGeocodingQueue";
import { MAX_BATCH_BYTES, readPushBatch } from "@/features/sync/readPushBatch";

import { buildPlaceFields, createPlaces, PARIS_ADDRESS } from "../factories";
import { interceptReply } from "./faults";
import {
  advanceTime,
  countPlaces,
  createPhone,
  createPhonePair,
  createPlaceWithPhoto,
  setOnline,
  signIn,
} from "./phones";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("two phones", () => {
  it("copies a new place to the other phone", async () => {
    const { first, second } = await createPhonePair();
    const place = first.journal.places.create(buildPlaceFields({ title: "🌍".repeat(120) }));
    await advanceTime();
    expect(second.journal.places.findById(place.id)).toEqual(place);
  });

  it("merges both journals at sign-in, beyond the free limit", async () => {
    const { server, first } = await createPhonePair();
    const newPhone = await createPhone(server);
    createPlaces(first.journal, 40);
    createPlaces(newPhone.journal, 30);
    await signIn(newPhone);
    expect([countPlaces(first), countPlaces(newPhone)]).toEqual([70, 70]);
  });

  it("keeps the later edit when the earlier one is pushed last", async () => {
    const { first, second } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields());
    await advanceTime();
    await setOnline(second, false);
    second.journal.places.update(id, { title: "Earlier" });
    await advanceTime(5_000);
    first.journal.places.update(id, { title: "Later" });
    await advanceTime();
    await setOnline(second, true);
    expect(second.journal.places.findById(id)?.title).toBe("Later");
  });

  it("adopts the server's record on an equal updatedAt", async () => {
    const { first, second } = await createPhonePair();
    const place = first.journal.places.create(buildPlaceFields({ title: "On the server" }));
    await advanceTime();
    second.journal.places.write([{ ...place, title: "Same time" }]);
    await advanceTime();
    expect(second.journal.places.findById(place.id)).toEqual(place);
  });

  it("deletes a list on a phone that reconnects with an older copy", async () => {
    const { first, second } = await createPhonePair();
    const { id } = first.journal.lists.create({ name: "Cafés", color: "#A8730A" });
    await advanceTime();
    await setOnline(second, false);
    second.journal.lists.update(id, { name: "Coffee" });
    await advanceTime(5_000);
    first.journal.lists.remove(id);
    await setOnline(second, true);
    expect([first, second].map(({ journal }) => journal.lists.findLive().length)).toEqual([4, 4]);
  });

  it("gives a fresh install four built-in lists, with a rename kept", async () => {
    const { server, first } = await createPhonePair();
    first.journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });
    await advanceTime();
    const { journal } = await signIn(await createPhone(server));
    const names = journal.lists.findLive().map(({ name }) => name);
    expect(names).toEqual(["Memories", "Nature", "Trips", "Restaurants"]);
  });

  it("keeps an offline rename over a later geocode result, with an address", async () => {
    const { first, second } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields(PENDING_ADDRESS));
    await advanceTime();
    await setOnline(second, false);
    second.journal.places.update(id, { title: "Renamed" });
    await advanceTime(60_000);
    startGeocodingQueue(first);
    await advanceTime(5_000);
    await setOnline(second, true);
    await advanceTime(5_000);
    expect(second.journal.places.findById(id)).toMatchObject({
      title: "Renamed",
      ...PARIS_ADDRESS,
    });
  });
});

describe("deletions", () => {
  it("leaves only the id and the timestamps on the server", async () => {
    const { cloud, first } = await createPhonePair();
    const place = first.journal.places.create(buildPlaceFields());
    const { id, updatedAt, deletedAt } = first.journal.places.remove(place.id);
    await advanceTime();
    expect(cloud.findRecord("place", id)).toEqual({ entity: "place", id, updatedAt, deletedAt });
  });

  it("brings a place back whole when its synced deletion is undone", async () => {
    const { first, second } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields({ notes: "Croissants" }));
    first.journal.places.remove(id);
    await advanceTime();
    first.journal.places.update(id, { deletedAt: null });
    await advanceTime();
    expect(second.journal.places.findById(id)).toMatchObject({
      notes: "Croissants",
      deletedAt: null,
    });
  });
});

describe("pushes", () => {
  it("sends an edit that was made while the record's push was in flight", async () => {
    const { cloud, first } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields());
    interceptReply(first, "pushRecords", () =>
      first.journal.places.update(id, { title: "Edited" }),
    );
    await advanceTime();
    expect(cloud.findRecord("place", id)).toMatchObject({ title: "Edited" });
  });

  it("syncs more records than fit one push or one page", async () => {
    const { first, second } = await createPhonePair();
    createPlaces(first.journal, 1_201);
    await advanceTime();
    expect(countPlaces(second)).toBe(1_201);
    expect(countPendingChanges(first.journal.database)).toBe(0);
  });

  it("keeps a batch of long notes within the byte limit", async () => {
    const { journal } = await createPhone();
    createPlaces(journal, 100, { notes: "🌍".repeat(5_000) });
    const byteCount = Buffer.byteLength(JSON.stringify(readPushBatch(journal)));
    expect(byteCount).toBeGreaterThan(MAX_BATCH_BYTES / 2);
    expect(byteCount).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  });

  it("counts photo records towards the record limit", async () => {
    const phone = await createPhone();
    const places = createPlaces(phone.journal, 300);
    for (const { id } of places) {
      phone.journal.places.update(id, { photoId: (await createPlaceWithPhoto(phone)).photoId });
    }
    expect(readPushBatch(phone.journal)).toHaveLength(500);
  });
});

describe("a refused record", () => {
  async function createRefusedPlace() {
    const pair = await createPhonePair();
    const place = pair.first.journal.places.create(buildPlaceFields({ title: "Caf\0é" }));
    createPlaces(pair.first.journal, 2);
    await advanceTime();
    return { ...pair, place };
  }

  it("does not block the other records", async () => {
    expect(countPlaces((await createRefusedPlace()).second)).toBe(2);
  });

  it("is kept and reported", async () => {
    const { first, place } = await createRefusedPlace();
    expect(findRejectedRecords(first.journal.database)).toEqual([
      { entity: "place", ownerId: place.id, title: place.title },
    ]);
  });

  it("is sent again after an edit", async () => {
    const { first, second, place } = await createRefusedPlace();
    first.journal.places.update(place.id, { title: "Café" });
    await advanceTime();
    expect(countPlaces(second)).toBe(3);
    expect(findRejectedRecords(first.journal.database)).toEqual([]);
  });
});
