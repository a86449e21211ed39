import type { Journal } from "@/db/createJournal";
import type { NewPlace } from "@/db/createPlaceRepository";
import type { Place } from "@/db/records";

export const PARIS = { latitude: 48.8566, longitude: 2.3522 };
export const PARIS_ADDRESS = {
  address: "Paris, Île-de-France, France",
  city: "Paris",
  countryCode: "FR",
};

export const TOKYO = { latitude: 35.6812, longitude: 139.7671 };
export const TOKYO_ADDRESS = { address: "Tokyo, Japan", city: "Tokyo", countryCode: "JP" };

/** Returns the fields of a geocoded place in Paris. */
export function buildPlaceFields(overrides: Partial<NewPlace> = {}): NewPlace {
  return {
    title: "Café",
    visitedAt: "2026-09-14",
    geocodeState: "done",
    ...PARIS,
    ...PARIS_ADDRESS,
    ...overrides,
  };
}

/** Creates `count` places titled "Place 1" and so on. */
export function createPlaces(
  journal: Journal,
  count: number,
  overrides: Partial<NewPlace> = {},
): Place[] {
  return journal.transact(() =>
    Array.from({ length: count }, (_, index) =>
      journal.places.create(buildPlaceFields({ title: `Place ${index + 1}`, ...overrides })),
    ),
  );
}
