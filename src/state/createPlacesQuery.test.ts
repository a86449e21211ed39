import { readJournalStats } from "@/db/readJournalStats";

import { createTestRuntime } from "../../test/createTestRuntime";
import { createPlaces } from "../../test/factories";
import { createPlacesQuery, REFRESH_INTERVAL_MS } from "./createPlacesQuery";

async function createCountQuery() {
  const { journal } = await createTestRuntime();
  jest.useFakeTimers();
  const read = jest.fn(() => readJournalStats(journal.database).placeCount);
  const query = createPlacesQuery(journal, read);
  read.mockClear();
  return { journal, read, query };
}

afterEach(() => jest.useRealTimers());

test("reads once after a burst of commits", async () => {
  const { journal, read, query } = await createCountQuery();
  query.activate();

  for (let index = 0; index < 20; index += 1) createPlaces(journal, 1);
  jest.advanceTimersByTime(REFRESH_INTERVAL_MS);

  expect(read).toHaveBeenCalledTimes(1);
  expect(query.store.getState()).toBe(20);
});

test("does not read after deactivation", async () => {
  const { journal, read, query } = await createCountQuery();
  const deactivate = query.activate();

  createPlaces(journal, 1);
  deactivate();
  createPlaces(journal, 1);
  jest.advanceTimersByTime(REFRESH_INTERVAL_MS);

  expect(read).not.toHaveBeenCalled();
});

test("reads the missed commits on activation", async () => {
  const { journal, query } = await createCountQuery();
  createPlaces(journal, 3);

  query.activate();

  expect(query.store.getState()).toBe(3);
});

test("does not read on activation when nothing was committed", async () => {
  const { read, query } = await createCountQuery();

  query.activate();

  expect(read).not.toHaveBeenCalled();
});
