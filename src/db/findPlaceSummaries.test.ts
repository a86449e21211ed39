import { parseSearchTerms } from "@/features/search/parseSearchTerms";

import { createTestRuntime } from "../../test/createTestRuntime";
import { buildPlaceFields, createPlaces, TOKYO_ADDRESS } from "../../test/factories";
import { BUILT_IN_LIST_IDS } from "./builtInLists";
import type { NewPlace } from "./createPlaceRepository";
import { findPlaceSummaries, type PlaceFilter } from "./findPlaceSummaries";

async function findTitles(places: Partial<NewPlace>[], filter: PlaceFilter = {}) {
  const { journal } = await createTestRuntime();
  for (const fields of places) journal.places.create(buildPlaceFields(fields));
  return findPlaceSummaries(journal.database, filter, { limit: 10 }).map(({ title }) => title);
}

test("returns the latest visit first", async () => {
  const titles = await findTitles([
    { title: "Middle", visitedAt: "2025-06-01" },
    { title: "Latest", visitedAt: "2026-01-01" },
    { title: "Oldest", visitedAt: "2024-12-31" },
  ]);
  expect(titles).toEqual(["Latest", "Middle", "Oldest"]);
});

test("omits deleted places", async () => {
  expect(await findTitles([{ deletedAt: "2026-10-01T00:00:00.000Z" }])).toEqual([]);
});

test("filters by any of a place's lists", async () => {
  const { nature, travel } = BUILT_IN_LIST_IDS;
  const places = [
    { title: "Member", listIds: [travel, nature] },
    { title: "Other", listIds: [travel] },
  ];
  expect(await findTitles(places, { listId: nature })).toEqual(["Member"]);
});

test("filters by country", async () => {
  const places = [{ title: "Shrine", ...TOKYO_ADDRESS }, { title: "Bistro" }];
  expect(await findTitles(places, { countryCode: "JP" })).toEqual(["Shrine"]);
});

test("consecutive pages hold each place once when their dates are equal", async () => {
  const { journal } = await createTestRuntime();
  const expectedIds = createPlaces(journal, 5).map(({ id }) => id);

  const first = findPlaceSummaries(journal.database, {}, { limit: 3 });
  const second = findPlaceSummaries(journal.database, {}, { limit: 3, after: first.at(-1) });

  expect([...first, ...second].map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

describe("search", () => {
  const places = [
    { title: "Café", visitedAt: "2026-03-01" },
    { title: "伏見稲荷", visitedAt: "2026-02-01", notes: "Thousands of gates", ...TOKYO_ADDRESS },
    { title: "100% snake_case", visitedAt: "2026-01-01" },
  ];

  test.each([
    ["a title without its accent", "cafe", ["Café"]],
    ["a title in another case", "CAFÉ", ["Café"]],
    ["a city", "tokyo", ["伏見稲荷"]],
    ["a country name", "japan", ["伏見稲荷"]],
    ["notes", "gates", ["伏見稲荷"]],
    ["part of a Japanese title", "稲荷", ["伏見稲荷"]],
    ["words from different fields", " france  cafe ", ["Café"]],
    ["a literal percent sign", "%", ["100% snake_case"]],
    ["a literal underscore", "_", ["100% snake_case"]],
    ["nothing when one word is absent", "cafe tokyo", []],
    ["nothing for SQL syntax", "'or'1'='1", []],
  ])("matches %s", async (_name, text, expected) => {
    expect(await findTitles(places, { searchTerms: parseSearchTerms(text) })).toEqual(expected);
  });

  test("requires the last word of a long text too", async () => {
    const notes = Array.from({ length: 100 }, (_, index) => `word${index}`).join(" ");
    const searchTerms = parseSearchTerms(`${notes} absent`);
    expect(await findTitles([{ notes }], { searchTerms })).toEqual([]);
  });

  test("accepts a pasted text of 2,000 words", async () => {
    const text = Array.from({ length: 2_000 }, (_, index) => `word${index}`).join(" ");
    expect(await findTitles(places, { searchTerms: parseSearchTerms(text) })).toEqual([]);
  });
});
