import { createStore, type StoreApi } from "zustand/vanilla";

import type { Journal } from "@/db/createJournal";
import { readPins } from "@/db/readPins";
import type { Pin, Place } from "@/db/records";
import { isSameCoordinate } from "@/lib/coordinates";
import { projectLatitude, projectLongitude, type WorldPoint } from "@/lib/mercator";

/** A pin with its Web Mercator position, which is too costly to compute on every pan. */
export type ProjectedPin = Pin & WorldPoint;

export type PinLookup = Pick<
  ReadonlyMap<string, ProjectedPin>,
  "get" | "has" | "keys" | "size" | "values"
>;

export interface PinsState {
  /** Every live place by id. Its identity changes whenever a pin is added, changed or removed. */
  pins: PinLookup;
}

export function projectPin({ id, latitude, longitude, countryCode, listIds }: Pin): ProjectedPin {
  const x = projectLongitude(longitude);
  return { id, latitude, longitude, countryCode, listIds, x, y: projectLatitude(latitude) };
}

export function projectPins(pins: Iterable<Pin>): Map<string, ProjectedPin> {
  const projectedPins = new Map<string, ProjectedPin>();
  for (const pin of pins) projectedPins.set(pin.id, projectPin(pin));
  return projectedPins;
}

/**
 * Returns a new read-only view of `pins`, so that selectors and memos detect a change. Copying the
 * map instead would make a restore or a first sync quadratic in the number of places.
 */
function createLookup(pins: ReadonlyMap<string, ProjectedPin>): PinLookup {
  return {
    get: (id) => pins.get(id),
    has: (id) => pins.has(id),
    keys: () => pins.keys(),
    values: () => pins.values(),
    get size() {
      return pins.size;
    },
  };
}

export function createPinsStore(journal: Journal): StoreApi<PinsState> {
  const pins = projectPins(readPins(journal.database));
  const store = createStore<PinsState>(() => ({ pins: createLookup(pins) }));

  journal.subscribe(({ places }) => {
    let hasChanged = false;
    for (const place of places) {
      if (isPinCurrent(pins.get(place.id), place)) continue;
      if (place.deletedAt) pins.delete(place.id);
      else pins.set(place.id, projectPin(place));
      hasChanged = true;
    }
    if (hasChanged) store.setState({ pins: createLookup(pins) });
  });

  return store;
}

function isPinCurrent(pin: Pin | undefined, place: Place): boolean {
  if (place.deletedAt) return pin === undefined;
  return (
    pin !== undefined &&
    isSameCoordinate(pin, place) &&
    pin.countryCode === place.countryCode &&
    pin.listIds.join() === place.listIds.join()
  );
}
