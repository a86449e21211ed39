import { and, sql } from "drizzle-orm";

import { isSameCoordinate } from "@/lib/coordinates";
import { getCountryName } from "@/lib/countries";
import { normalizeForSearch } from "@/lib/text";

import type { WriteOptions } from "./createWriteScope";
import { isAnyOf } from "./isAnyOf";
import { isInList } from "./isInList";
import { isLivePlace, placeColumns } from "./placeColumns";
import { prepareUpsert } from "./prepareUpsert";
import type { Place } from "./records";
import type { RepositoryContext } from "./RepositoryContext";
import { placesTable } from "./schema";
import { computeAutomaticEditTimestamp, computeUserEditTimestamp, toTimestamp } from "./timestamps";

export type PlaceChanges = Partial<Omit<Place, "id" | "createdAt" | "updatedAt">>;
export type NewPlace = PlaceChanges & Pick<Place, "title" | "latitude" | "longitude" | "visitedAt">;

export interface PlaceRepository {
  /** Returns the place even when it is deleted. */
  findById(id: string): Place | undefined;
  /** Returns the places that exist, deleted ones included, in no particular order. */
  findByIds(ids: readonly string[]): Place[];
  create(fields: NewPlace): Place;
  /** Applies a user's edit. A new position clears the address unless `changes` holds one. */
  update(id: string, changes: PlaceChanges): Place;
  /** Applies an edit that the user did not make to this record, such as a geocode result. */
  updateAutomatically(id: string, changes: PlaceChanges): Place;
  /** Soft-deletes the place; `update(id, { deletedAt: null })` revives it. */
  remove(id: string): Place;
  removeListId(listId: string): void;
  /** Stores whole records with their own timestamps, for sync, restore and migration. */
  write(places: readonly Place[], options?: WriteOptions): void;
}

export const PENDING_ADDRESS = {
  address: null,
  city: null,
  countryCode: null,
  geocodeState: "pending",
} as const satisfies PlaceChanges;

export function createPlaceRepository(context: RepositoryContext): PlaceRepository {
  const { database, scope, clock, createId } = context;
  const upsertRow = prepareUpsert(database, placesTable);
  const selectByIds = database
    .select(placeColumns)
    .from(placesTable)
    .where(isAnyOf(placesTable.id, sql.placeholder("ids")))
    .prepare();

  function findByIds(ids: readonly string[]): Place[] {
    return selectByIds.all({ ids: JSON.stringify(ids) });
  }

  function getById(id: string): Place {
    const [place] = findByIds([id]);
    if (!place) throw new Error(`No place has id ${id}`);
    return place;
  }

  function write(places: readonly Place[], { isPending = true }: WriteOptions = {}): void {
    scope.transact((change) => {
      for (const place of places) {
        upsertRow({ ...place, searchText: buildSearchText(place) });
        if (isPending) scope.markPending("place", place.id);
        change.places.push(place);
      }
    });
  }

  function writeOne(place: Place): Place {
    write([place]);
    return place;
  }

  function update(id: string, changes: PlaceChanges): Place {
    const current = getById(id);
    const hasMoved = !isSameCoordinate(current, { ...current, ...changes });
    return writeOne({
      ...current,
      ...(hasMoved ? PENDING_ADDRESS : {}),
      ...changes,
      updatedAt: computeUserEditTimestamp(current.updatedAt, clock.now()),
    });
  }

  return {
    findById: (id) => findByIds([id])[0],
    findByIds,
    create(fields) {
      const now = toTimestamp(clock.now());
      return writeOne({
        ...PENDING_ADDRESS,
        notes: "",
        listIds: [],
        photoId: null,
        source: "manual",
        deletedAt: null,
        ...fields,
        id: createId(),
        createdAt: now,
        updatedAt: now,
      });
    },
    update,
    updateAutomatically: (id, changes) => writeOne(applyAutomaticEdit(getById(id), changes)),
    remove: (id) => update(id, { deletedAt: toTimestamp(clock.now()) }),
    removeListId(listId) {
      const members = database
        .select(placeColumns)
        .from(placesTable)
        .where(and(isLivePlace, isInList(listId)))
        .all();
      write(
        members.map((place) =>
          applyAutomaticEdit(place, { listIds: place.listIds.filter((id) => id !== listId) }),
        ),
      );
    },
    write,
  };
}

function applyAutomaticEdit(place: Place, changes: PlaceChanges): Place {
  return { ...place, ...changes, updatedAt: computeAutomaticEditTimestamp(place.updatedAt) };
}

function buildSearchText({ title, city, countryCode, notes }: Place): string {
  const countryName = countryCode ? getCountryName(countryCode) : "";
  return normalizeForSearch([title, city ?? "", countryName, notes].join("\n"));
}
