import { sql } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import type { Pin } from "./records";
import { placesTable } from "./schema";

type PinRow = [
  id: string,
  latitude: number,
  longitude: number,
  countryCode: string | null,
  listIdsJson: string,
];

/**
 * Yields the pin of every live place. It runs at launch, so it skips Drizzle's row mapping and
 * builds no intermediate array.
 */
export function* readPins(database: Database): Generator<Pin> {
  const { id, latitude, longitude, countryCode, listIds } = placesTable;
  const rows = database.values<PinRow>(
    sql`select ${id}, ${latitude}, ${longitude}, ${countryCode}, ${listIds} from ${placesTable} where ${isLivePlace}`,
  );

  // A journal has few distinct combinations of lists, so pins share the parsed arrays.
  const parsedListIds = new Map<string, string[]>();
  function parseListIds(json: string): string[] {
    let parsed = parsedListIds.get(json);
    if (parsed === undefined) {
      parsed = JSON.parse(json) as string[];
      parsedListIds.set(json, parsed);
    }
    return parsed;
  }

  for (const row of rows) {
    yield {
      id: row[0],
      latitude: row[1],
      longitude: row[2],
      countryCode: row[3],
      listIds: parseListIds(row[4]),
    };
  }
}
