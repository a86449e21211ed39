import { ApiError } from "@/api/ApiError";
import { countPendingChanges } from "@/db/syncQueue";

import { buildPlaceFields, createPlaces } from "../factories";
import { clearFaults, dropReply, failRequests, fillDatabaseDisk, interceptReply } from "./faults";
import {
  advanceTime,
  countPlaces,
  createPhone,
  createPhonePair,
  createPlaceWithPhoto,
  MAX_BACKOFF_MS,
  readThumbnail,
  restartPhone,
  setOnline,
  signIn,
  THUMBNAIL_BYTES,
} from "./phones";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("a kill during sync", () => {
  it.each([0, 1, 2])("loses nothing after %i answered pushes", async (pushCount) => {
    const { first, second } = await createPhonePair();
    interceptReply(first, "pushRecords", first.kill, pushCount);
    createPlaces(first.journal, 1_200);
    await advanceTime();
    expect(countPendingChanges(first.journal.database)).toBe(1_200 - 500 * pushCount);

    await restartPhone(first);
    await advanceTime();
    expect(countPlaces(second)).toBe(1_200);
  });

  it("pulls a half-committed page again", async () => {
    const { first, second } = await createPhonePair();
    second.stores.pins.subscribe(second.kill);
    createPlaces(first.journal, 300);
    await advanceTime();
    expect(countPlaces(second)).toBe(100);

    const restarted = await restartPhone(second);
    await advanceTime();
    expect(countPlaces(restarted)).toBe(300);
  });

  it.each(["uploadThumbnail", "downloadThumbnail"] as const)("repeats %s", async (requestName) => {
    const { first, second } = await createPhonePair();
    for (const phone of [first, second]) interceptReply(phone, requestName, phone.kill);
    const { photoId } = await createPlaceWithPhoto(first);
    await advanceTime(10_000);
    for (const phone of [first, second]) clearFaults(phone);

    await restartPhone(first);
    const restarted = await restartPhone(second);
    await advanceTime(10_000);
    expect(await readThumbnail(restarted, photoId)).toEqual(THUMBNAIL_BYTES);
  });
});

describe("a failed disk write", () => {
  it("holds the cursor back until the page fits in the database", async () => {
    const { first, second } = await createPhonePair();
    const { changeTag } = second.stores.sync.getState();
    const freeSpace = fillDatabaseDisk(second, 30);
    createPlaces(first.journal, 400);
    await advanceTime();
    expect(second.sync.status.getState().failure).toBe("storage");
    expect(second.stores.sync.getState().changeTag).toBe(changeTag);

    freeSpace();
    await advanceTime(MAX_BACKOFF_MS);
    expect(countPlaces(second)).toBe(400);
  });

  it("does not show a partly written thumbnail, and downloads it again", async () => {
    const { first, second } = await createPhonePair();
    second.services.files.fillDiskAfter(0);
    const { photoId } = await createPlaceWithPhoto(first);
    await advanceTime(10_000);
    expect(await readThumbnail(second, photoId)).toBeNull();

    second.services.files.fillDiskAfter(Infinity);
    await advanceTime(MAX_BACKOFF_MS);
    expect(await readThumbnail(second, photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("keeps a later local edit when an unsaved cursor makes a page repeat", async () => {
    const { first, second } = await createPhonePair();
    const setItem = jest.spyOn(second.services.keyValueStorage, "setItem");
    setItem.mockRejectedValue(new Error("ENOSPC"));
    const { id } = first.journal.places.create(buildPlaceFields());
    await advanceTime();
    second.kill();
    second.journal.places.update(id, { title: "Edited" });
    setItem.mockRestore();

    await restartPhone(second);
    await advanceTime();
    expect(first.journal.places.findById(id)?.title).toBe("Edited");
  });
});

describe("a server that lost the journal", () => {
  it("receives every record and thumbnail again", async () => {
    const { server, cloud, first, second } = await createPhonePair();
    second.kill();
    const { photoId } = await createPlaceWithPhoto(first);
    await advanceTime();
    cloud.reset();
    first.services.lifecycle.enterForeground();
    await advanceTime();
    const newPhone = await signIn(await createPhone(server));
    expect(await readThumbnail(newPhone, photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("receives the first pushes again, although no later pull had succeeded", async () => {
    const phone = await createPhone();
    const cloud = phone.services.syncApi.server.getJournal("ada");
    const { id } = phone.journal.places.create(buildPlaceFields());
    interceptReply(phone, "pushRecords", () => cloud.reset());
    await signIn(phone);
    expect(cloud.findRecord("place", id)).toBeDefined();
  });

  it("receives the records of a first page whose cursor was not saved", async () => {
    const { server, cloud, first, second } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields());
    await advanceTime();
    for (const phone of [first, second]) phone.kill();
    const newPhone = await createPhone(server);
    newPhone.stores.pins.subscribe(newPhone.kill);
    await signIn(newPhone);

    cloud.reset();
    await restartPhone(newPhone);
    await advanceTime();
    expect(cloud.findRecord("place", id)).toBeDefined();
  });

  it("receives every record when it is lost between two pages", async () => {
    const { cloud, first, second } = await createPhonePair();
    await setOnline(second, false);
    createPlaces(first.journal, 5);
    await advanceTime();
    cloud.pageSize = 2;
    interceptReply(second, "pullRecords", () => cloud.reset());
    await setOnline(second, true);
    await advanceTime();
    expect(countPlaces(second)).toBe(5);
  });

  it("receives a deletion that this phone knows only as a tombstone", async () => {
    const { cloud, first, second } = await createPhonePair();
    const { id } = first.journal.places.create(buildPlaceFields());
    first.journal.places.remove(id);
    await advanceTime();
    first.kill();
    cloud.reset();
    second.services.lifecycle.enterForeground();
    await advanceTime();
    expect(cloud.findRecord("place", id)).toMatchObject({ deletedAt: expect.any(String) });
  });
});

describe("retries", () => {
  it("clears the pending flag after a dropped reply", async () => {
    const { first } = await createPhonePair();
    dropReply(first, "pushRecords");
    createPlaces(first.journal, 1);
    await advanceTime();
    expect(countPendingChanges(first.journal.database)).toBe(1);
    await advanceTime(2_000);
    expect(countPendingChanges(first.journal.database)).toBe(0);
  });

  it("backs off while the server is unreachable, even when writes continue", async () => {
    const { first } = await createPhonePair();
    failRequests(first, "pushRecords");
    for (let second = 0; second < 60; second += 1) {
      createPlaces(first.journal, 1);
      await advanceTime(1_000);
    }
    // Delays of 1–2, 2–4, 4–8, 8–16 and 16–32 seconds.
    expect([5, 6]).toContain(first.stores.sync.getState().failureCount);
  });

  it("waits as long as Retry-After asks", async () => {
    const { first, second } = await createPhonePair();
    failRequests(first, "pushRecords", new ApiError("rate_limited", "Slow down", 429, 30_000));
    createPlaces(first.journal, 1);
    await advanceTime();
    clearFaults(first);
    await advanceTime(29_000);
    expect(countPlaces(second)).toBe(0);
    await advanceTime(2_000);
    expect(countPlaces(second)).toBe(1);
  });

  it("does not let live updates cut Retry-After short", async () => {
    const { first, second } = await createPhonePair();
    failRequests(second, "pullRecords", new ApiError("rate_limited", "Slow down", 429, 30_000));
    for (let index = 0; index < 10; index += 1) {
      createPlaces(first.journal, 1);
      await advanceTime();
    }
    expect(second.stores.sync.getState().failureCount).toBe(1);
  });

  it("does not wait for the backoff after a reconnect", async () => {
    const { first, second } = await createPhonePair();
    await setOnline(first, false);
    createPlaces(first.journal, 1);
    await advanceTime(10 * MAX_BACKOFF_MS);
    await setOnline(first, true);
    expect(countPlaces(second)).toBe(1);
  });

  it("makes one request at a time under repeated triggers", async () => {
    const { first } = await createPhonePair();
    const events: string[] = [];
    first.services.syncApi.intercept = async (_name, send) => {
      events.push("start");
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      events.push("end");
      return send();
    };
    for (let triggerCount = 0; triggerCount < 5; triggerCount += 1) {
      void first.sync.syncNow();
      await advanceTime(100);
    }
    await advanceTime(10_000);
    expect(events).toEqual(["start", "end", "start", "end"]);
  });
});
