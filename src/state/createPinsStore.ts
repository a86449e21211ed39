import { createStore, type StoreApi } from "zustand/vanilla";

import type { Journal } from "@/db/createJournal";
import { readPins } from "@/db/readPins";
import type { Pin, Place } from "@/db/records";
import { isSameCoordinate } from "@/lib/coordinates";

export interface PinsState {
  /** Every live place by id. The map keeps its identity until a pin's field changes. */
  pins: ReadonlyMap<string, Pin>;
}

export function createPinsStore(journal: Journal): StoreApi<PinsState> {
  const store = createStore<PinsState>(() => ({
    pins: new Map(readPins(journal.database).map((pin) => [pin.id, pin])),
  }));

  journal.subscribe(({ places }) => {
    const currentPins = store.getState().pins;
    if (places.every((place) => isPinCurrent(currentPins.get(place.id), place))) return;

    const pins = new Map(currentPins);
    for (const { id, latitude, longitude, countryCode, listIds, deletedAt } of places) {
      if (deletedAt) pins.delete(id);
      else pins.set(id, { id, latitude, longitude, countryCode, listIds });
    }
    store.setState({ pins });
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
