import { and, count, desc, eq, isNotNull, sql } from "drizzle-orm";

import type { Database } from "./Database";
import { isLivePlace } from "./placeColumns";
import { placesTable } from "./schema";

export interface ListSummary {
  placeCount: number;
  /** The photos of the list's latest visits. */
  coverPhotoIds: string[];
}

export interface ListSummaries {
  totalPlaceCount: number;
  /** Has no entry for an empty list. */
  summariesByListId: ReadonlyMap<string, ListSummary>;
}

interface Cover {
  photoId: string;
  visitedAt: string;
}

const MAX_COVER_COUNT = 3;

const { listIds, photoId, visitedAt } = placesTable;

/** Groups `places_by_lists` by combination of lists, so the cost does not grow with the list count. */
export function readListSummaries(database: Database): ListSummaries {
  const combinations = database
    .select({ listIds, placeCount: count(), photoCount: count(photoId) })
    .from(placesTable)
    .where(isLivePlace)
    .groupBy(listIds)
    .all();

  const totalsByListId = new Map<string, { placeCount: number; covers: Cover[] }>();
  for (const combination of combinations) {
    const covers = combination.photoCount > 0 ? findCovers(database, combination.listIds) : [];
    for (const listId of new Set(combination.listIds)) {
      const totals = totalsByListId.get(listId) ?? { placeCount: 0, covers: [] };
      totals.placeCount += combination.placeCount;
      totals.covers.push(...covers);
      totalsByListId.set(listId, totals);
    }
  }

  return {
    totalPlaceCount: combinations.reduce((total, { placeCount }) => total + placeCount, 0),
    summariesByListId: new Map(
      Array.from(totalsByListId, ([listId, { placeCount, covers }]) => [
        listId,
        { placeCount, coverPhotoIds: selectLatestPhotoIds(covers) },
      ]),
    ),
  };
}

function findCovers(database: Database, combination: string[]): Cover[] {
  return database
    .select({ photoId: sql<string>`${photoId}`, visitedAt })
    .from(placesTable)
    .where(and(isLivePlace, eq(listIds, combination), isNotNull(photoId)))
    .orderBy(desc(visitedAt))
    .limit(MAX_COVER_COUNT)
    .all();
}

function selectLatestPhotoIds(covers: Cover[]): string[] {
  covers.sort((first, second) => Date.parse(second.visitedAt) - Date.parse(first.visitedAt));
  return [...new Set(covers.map((cover) => cover.photoId))].slice(0, MAX_COVER_COUNT);
}
