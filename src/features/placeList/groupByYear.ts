import type { PlaceSummary } from "@/db/findPlaceSummaries";

import { getVisitYear } from "./formatVisitDate";

export type PlaceListItem =
  | { type: "year"; key: string; year: string }
  | {
      type: "place";
      key: string;
      year: string;
      place: PlaceSummary;
      isFirst: boolean;
      isLast: boolean;
    };

/** Inserts a heading before each year of `places`, which must be sorted by visit date. */
export function groupByYear(places: readonly PlaceSummary[]): PlaceListItem[] {
  const years = places.map((place) => getVisitYear(place.visitedAt));
  return places.flatMap((place, index): PlaceListItem[] => {
    const year = getVisitYear(place.visitedAt);
    const isFirst = years[index - 1] !== year;
    const isLast = years[index + 1] !== year;
    const item = { type: "place", key: place.id, year, place, isFirst, isLast } as const;
    return isFirst ? [{ type: "year", key: year, year }, item] : [item];
  });
}
