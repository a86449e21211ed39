import { createTestRuntime } from "../../test/createTestRuntime";
import { buildPlaceFields, TOKYO_ADDRESS } from "../../test/factories";
import { BUILT_IN_LIST_IDS } from "./builtInLists";
import type { NewPlace } from "./createPlaceRepository";
import { readJournalStats } from "./readJournalStats";

async function readStats(places: Partial<NewPlace>[], listId?: string) {
  const { journal } = await createTestRuntime();
  for (const fields of places) journal.places.create(buildPlaceFields(fields));
  return readJournalStats(journal.database, listId);
}

test("counts two places in one city as one city", async () => {
  expect(await readStats([{}, {}])).toMatchObject({ countryCount: 1, cityCount: 1, placeCount: 2 });
});

test("counts cities of the same name in two countries separately", async () => {
  expect(await readStats([{}, { countryCode: "US" }])).toMatchObject({ cityCount: 2 });
});

test("counts a place without an address only as a place", async () => {
  const stats = await readStats([{ city: null, countryCode: null }]);
  expect(stats).toEqual({ countryCount: 0, cityCount: 0, placeCount: 1, countries: [] });
});

test("omits deleted places", async () => {
  const stats = await readStats([{ deletedAt: "2026-10-01T00:00:00.000Z" }]);
  expect(stats).toMatchObject({ countryCount: 0, cityCount: 0, placeCount: 0 });
});

test("sorts countries by descending place count", async () => {
  const { countries } = await readStats([{}, TOKYO_ADDRESS, TOKYO_ADDRESS]);
  expect(countries.map(({ countryCode }) => countryCode)).toEqual(["JP", "FR"]);
});

test("counts only the given list's places", async () => {
  const { nature } = BUILT_IN_LIST_IDS;
  const stats = await readStats([{ listIds: [nature] }, TOKYO_ADDRESS], nature);
  expect(stats).toMatchObject({ countryCount: 1, placeCount: 1 });
});
