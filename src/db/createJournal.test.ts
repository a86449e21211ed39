import { createTestRuntime } from "../../test/createTestRuntime";
import { buildPlaceFields, PARIS_ADDRESS } from "../../test/factories";
import { BUILT_IN_LIST_IDS } from "./builtInLists";
import { syncRecordsTable } from "./schema";

let journal;
let clock;

beforeEach(async () => {
  ({
    journal,
    services: { clock },
  } = await createTestRuntime());
});

const readSyncRecords = () => journal.database.select().from(syncRecordsTable).all();

describe("places", () => {
  test("reads a place back as it was created", () => {
    const place = journal.places.create(buildPlaceFields({ listIds: [BUILT_IN_LIST_IDS.nature] }));
    expect(journal.places.findById(place.id)).toEqual(place);
  });

  test("queues a created place for sync", () => {
    const { id } = journal.places.create(buildPlaceFields());
    expect(readSyncRecords()).toMatchObject([{ entity: "place", recordId: id, pending: true }]);
  });

  test("stamps a user's edit after the previous version when the clock is behind", () => {
    const place = journal.places.create(buildPlaceFields());
    clock.advance(-3_600_000);
    const edited = journal.places.update(place.id, { title: "Bistro" });
    expect(Date.parse(edited.updatedAt) - Date.parse(place.updatedAt)).toBe(1_000);
  });

  test("stamps an automatic edit 1 ms after the previous version", () => {
    const place = journal.places.create(buildPlaceFields());
    clock.advance(3_600_000);
    const edited = journal.places.updateAutomatically(place.id, PARIS_ADDRESS);
    expect(Date.parse(edited.updatedAt) - Date.parse(place.updatedAt)).toBe(1);
  });

  test("clears the address of a moved place", () => {
    const { id } = journal.places.create(buildPlaceFields());
    expect(journal.places.update(id, { latitude: 10 })).toMatchObject({
      city: null,
      countryCode: null,
      geocodeState: "pending",
    });
  });
});

describe("lists", () => {
  test("removes a deleted list's id from its places", () => {
    const list = journal.lists.create({ name: "Coffee", color: "#A8730A" });
    const listIds = [list.id, BUILT_IN_LIST_IDS.travel];
    const place = journal.places.create(buildPlaceFields({ listIds }));
    journal.lists.remove(list.id);
    expect(journal.places.findById(place.id).listIds).toEqual([BUILT_IN_LIST_IDS.travel]);
  });

  test("refuses to delete a built-in list", () => {
    expect(() => journal.lists.remove(BUILT_IN_LIST_IDS.travel)).toThrow("built in");
  });
});

describe("transactions", () => {
  function createPlaceThenThrow() {
    journal.transact(() => {
      journal.places.create(buildPlaceFields());
      throw new Error("disk full");
    });
  }

  test("rolls back the pending flag with its record", () => {
    expect(createPlaceThenThrow).toThrow("disk full");
    expect(readSyncRecords()).toEqual([]);
  });

  test("does not notify subscribers of a rolled-back write", () => {
    const listener = jest.fn();
    journal.subscribe(listener);
    expect(createPlaceThenThrow).toThrow("disk full");
    expect(listener).not.toHaveBeenCalled();
  });

  test("notifies subscribers once for nested writes", () => {
    const listener = jest.fn();
    journal.subscribe(listener);
    const places = journal.transact(() => [
      journal.places.create(buildPlaceFields()),
      journal.places.create(buildPlaceFields()),
    ]);
    expect(listener.mock.calls).toEqual([[expect.objectContaining({ places })]]);
  });
});
