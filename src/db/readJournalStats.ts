import { and, count, countDistinct } from "drizzle-orm";

import type { Database } from "./Database";
import { isInList } from "./isInList";
import { isLivePlace } from "./placeColumns";
import { placesTable } from "./schema";

export interface CountryStat {
  countryCode: string;
  placeCount: number;
  cityCount: number;
}

export interface JournalStats {
  /** Distinct non-null country codes. */
  countryCount: number;
  /** Distinct pairs of a non-null city and its country code. */
  cityCount: number;
  placeCount: number;
  /** Sorted by descending place count, then by country code. */
  countries: CountryStat[];
}

/** Counts the live places of the journal, or of one list, in one scan of `places_by_city`. */
export function readJournalStats(database: Database, listId: string | null = null): JournalStats {
  const groups = database
    .select({
      countryCode: placesTable.countryCode,
      placeCount: count(),
      cityCount: countDistinct(placesTable.city),
    })
    .from(placesTable)
    .where(and(isLivePlace, listId === null ? undefined : isInList(listId)))
    .groupBy(placesTable.countryCode)
    .orderBy(placesTable.countryCode)
    .all();

  const countries = groups
    .filter((group): group is CountryStat => group.countryCode !== null)
    .sort((first, second) => second.placeCount - first.placeCount);
  return {
    countryCount: countries.length,
    cityCount: groups.reduce((total, group) => total + group.cityCount, 0),
    placeCount: groups.reduce((total, group) => total + group.placeCount, 0),
    countries,
  };
}
