import type { Database } from "@/db/Database";
import { findPlaceSummaries, type PlaceFilter, type PlaceSummary } from "@/db/findPlaceSummaries";

export interface PlacePages {
  places: readonly PlaceSummary[];
  hasNextPage: boolean;
}

export const PAGE_SIZE = 50;

/** Reads the first page, or as many rows as `current` has, so a refresh keeps the scroll position. */
export function readPages(
  database: Database,
  filter: PlaceFilter,
  current?: PlacePages,
): PlacePages {
  const limit = Math.max(PAGE_SIZE, current?.places.length ?? 0);
  const places = findPlaceSummaries(database, filter, { limit });
  return { places, hasNextPage: places.length === limit };
}

export function appendNextPage(
  database: Database,
  filter: PlaceFilter,
  current: PlacePages,
): PlacePages {
  if (!current.hasNextPage) return current;
  const page = findPlaceSummaries(database, filter, {
    limit: PAGE_SIZE,
    after: current.places.at(-1),
  });
  // A place whose date changed since the last refresh can be in both.
  const pageIds = new Set(page.map((place) => place.id));
  return {
    places: [...current.places.filter((place) => !pageIds.has(place.id)), ...page],
    hasNextPage: page.length === PAGE_SIZE,
  };
}
