import { createStore, type StoreApi } from "zustand/vanilla";

import type { Journal } from "@/db/createJournal";
import { readPins } from "@/db/readPins";
import type { Pin, Place } from "@/db/records";
import { isSameCoordinate } from "@/lib/coordinates";
import { projectLatitude, projectLongitude, type WorldPoint } from "@/lib/mercator";

/** A pin with its Web Mercator position, which is too costly to compute on every pan. */
export type ProjectedPin = Pin & WorldPoint;

export interface PinsState {
  /**
   * Every live place by id. It is updated in place, so that a write costs the same in a journal of
   * any size: watch the state object, which is replaced when a pin's field changes.
   */
  pins: ReadonlyMap<string, ProjectedPin>;
}

export function projectPin({ id, latitude, longitude, countryCode, listIds }: Pin): ProjectedPin {
  const x = projectLongitude(longitude);
  return { id, latitude, longitude, countryCode, listIds, x, y: projectLatitude(latitude) };
}

export function projectPins(pins: readonly Pin[]): Map<string, ProjectedPin> {
  const projectedPins = new Map<string, ProjectedPin>();
  for (const pin of pins) projectedPins.set(pin.id, projectPin(pin));
  return projectedPins;
}

export function createPinsStore(journal: Journal): StoreApi<PinsState> {
  const pins = projectPins(readPins(journal.database));
  const store = createStore<PinsState>(() => ({ pins }));

  journal.subscribe(({ places }) => {
    let hasChanged = false;
    for (const place of places) {
      if (isPinCurrent(pins.get(place.id), place)) continue;
      if (place.deletedAt) pins.delete(place.id);
      else pins.set(place.id, projectPin(place));
      hasChanged = true;
    }
    if (hasChanged) store.setState({ pins });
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
