import { and, desc, type SQL, sql } from "drizzle-orm";

import type { Database } from "./Database";
import { isInList } from "./isInList";
import { isLivePlace } from "./placeColumns";
import type { Place } from "./records";
import { placesTable } from "./schema";

const { id, countryCode, visitedAt, createdAt } = placesTable;

const summaryColumns = {
  id,
  countryCode,
  visitedAt,
  createdAt,
  title: placesTable.title,
  latitude: placesTable.latitude,
  longitude: placesTable.longitude,
  city: placesTable.city,
  notes: placesTable.notes,
  listIds: placesTable.listIds,
  photoId: placesTable.photoId,
};

/** The fields that a row in a list of places shows or is sorted by. */
export type PlaceSummary = Pick<Place, keyof typeof summaryColumns>;

export interface PlaceFilter {
  listId?: string;
  countryCode?: string;
  /** Literal substrings, normalised with `normalizeForSearch`, that must all occur. */
  searchTerms?: readonly string[];
}

export interface PageOptions {
  limit: number;
  /** The last row of the previous page. */
  after?: PlaceSummary;
}

/** One condition for each term would exceed SQLite's limit on the depth of an expression. */
function containsAllTerms([firstTerm, ...otherTerms]: readonly string[]): SQL | undefined {
  if (firstTerm === undefined) return undefined;
  const { searchText } = placesTable;
  // The first term rejects most rows without the slower subquery.
  return sql`instr(${searchText}, ${firstTerm}) > 0 and not exists (
    select 1 from json_each(${JSON.stringify(otherTerms)}) where instr(${searchText}, value) = 0
  )`;
}

/** Returns one page of live places, latest visit first. Every filter is covered by `places_by_visit`. */
export function findPlaceSummaries(
  database: Database,
  filter: PlaceFilter,
  { limit, after }: PageOptions,
): PlaceSummary[] {
  const condition = and(
    isLivePlace,
    filter.listId === undefined ? undefined : isInList(filter.listId),
    // The unary plus rules out `places_by_city`, with which SQLite would sort the whole country.
    filter.countryCode === undefined ? undefined : sql`+${countryCode} = ${filter.countryCode}`,
    containsAllTerms(filter.searchTerms ?? []),
    after &&
      sql`(${visitedAt}, ${createdAt}, ${id}) < (${after.visitedAt}, ${after.createdAt}, ${after.id})`,
  );
  return database
    .select(summaryColumns)
    .from(placesTable)
    .where(condition)
    .orderBy(desc(visitedAt), desc(createdAt), desc(id))
    .limit(limit)
    .all();
}
