import type { NewPlace } from "@/db/createPlaceRepository";
import type { List } from "@/db/records";
import { toCalendarDate } from "@/lib/calendarDate";

import { generatePlaces } from "../sample/generatePlaces";
import { loadSampleJournal } from "../sample/loadSampleJournal";
import type { DevCommands } from "./DevCommand";

const DEFAULT_LARGE_JOURNAL_SIZE = 10_000;

export const JOURNAL_COMMANDS: DevCommands = {
  loadSampleJournal: { label: "Load the sample journal", run: loadSampleJournal },
  /** Takes the place count. A second call with a larger count grows the same journal. */
  loadLargeJournal: {
    label: "Load 10,000 places",
    run: ({ journal }, count = DEFAULT_LARGE_JOURNAL_SIZE) =>
      journal.places.write(generatePlaces(Number(count))),
  },
  /** Takes an array of place fields and returns the places. The default position is in Paris. */
  createPlaces: {
    run: ({ journal, services }, places) =>
      journal.transact(() =>
        (places as Partial<NewPlace>[]).map((fields) =>
          journal.places.create({
            title: "Café",
            latitude: 48.8566,
            longitude: 2.3522,
            visitedAt: toCalendarDate(services.clock.now()),
            geocodeState: fields.countryCode ? "done" : "pending",
            ...fields,
          }),
        ),
      ),
  },
  /** Takes `{ name, color }` and returns the list. */
  createList: {
    run: ({ journal }, fields) => journal.lists.create(fields as Pick<List, "name" | "color">),
  },
};
