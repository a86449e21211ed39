import { createTestRuntime } from "../../../test/createTestRuntime";
import { createPlaces } from "../../../test/factories";
import { appendNextPage, PAGE_SIZE, readPages } from "./placePages";

async function readFirstPage() {
  const { journal } = await createTestRuntime();
  createPlaces(journal, PAGE_SIZE + 5);
  return { journal, firstPage: readPages(journal.database, {}) };
}

test("appends the remaining places to the first page", async () => {
  const { journal, firstPage } = await readFirstPage();

  const pages = appendNextPage(journal.database, {}, firstPage);

  expect(firstPage.places).toHaveLength(PAGE_SIZE);
  expect(pages.places).toHaveLength(PAGE_SIZE + 5);
  expect(pages.hasNextPage).toBe(false);
});

test("a refresh keeps the loaded row count", async () => {
  const { journal, firstPage } = await readFirstPage();
  const pages = appendNextPage(journal.database, {}, firstPage);

  expect(readPages(journal.database, {}, pages).places).toEqual(pages.places);
});

test("a place that moved to the next page appears once", async () => {
  const { journal, firstPage } = await readFirstPage();
  const movedId = firstPage.places[0]!.id;
  journal.places.update(movedId, { visitedAt: "2001-01-01" });

  const { places } = appendNextPage(journal.database, {}, firstPage);

  expect(places.filter(({ id }) => id === movedId)).toEqual([places.at(-1)]);
});
