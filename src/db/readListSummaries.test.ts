import { createTestRuntime } from "../../test/createTestRuntime";
import { buildPlaceFields } from "../../test/factories";
import { BUILT_IN_LIST_IDS } from "./builtInLists";
import type { NewPlace } from "./createPlaceRepository";
import { readListSummaries } from "./readListSummaries";

const { nature, travel } = BUILT_IN_LIST_IDS;

async function readSummaries(places: Partial<NewPlace>[]) {
  const { journal } = await createTestRuntime();
  for (const fields of places) journal.places.create(buildPlaceFields(fields));
  return readListSummaries(journal.database);
}

test("counts a place in each of its lists and once in the total", async () => {
  const { summariesByListId, totalPlaceCount } = await readSummaries([
    { listIds: [nature, travel] },
    { listIds: [nature] },
    { listIds: [] },
  ]);

  expect(summariesByListId.get(nature)?.placeCount).toBe(2);
  expect(summariesByListId.get(travel)?.placeCount).toBe(1);
  expect(totalPlaceCount).toBe(3);
});

test("takes the covers from a list's three latest live places with photos", async () => {
  const { summariesByListId } = await readSummaries([
    { listIds: [nature], visitedAt: "2020-01-01", photoId: "oldest" },
    { listIds: [nature], visitedAt: "2021-01-01", photoId: "third" },
    { listIds: [travel, nature], visitedAt: "2022-01-01", photoId: "second" },
    { listIds: [nature], visitedAt: "2023-01-01", photoId: "first" },
    { listIds: [nature], visitedAt: "2024-01-01" },
    { listIds: [nature], photoId: "deleted", deletedAt: "2026-10-01T00:00:00.000Z" },
  ]);

  expect(summariesByListId.get(nature)?.coverPhotoIds).toEqual(["first", "second", "third"]);
});
