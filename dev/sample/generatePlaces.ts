import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import type { Place } from "@/db/records";
import { getCountryName } from "@/lib/countries";

import { SAMPLE_CITIES } from "./sampleCities";

const TITLE_PREFIXES = ["Morning at", "Lunch by", "Walk to", "Evening at", "View from", "Rain at"];
const TITLE_SUBJECTS = ["the market", "the café", "the old bridge", "the museum", "the park"];
const NOTES = ["", "", "Go early, before the crowds.", "We stayed far longer than we meant to."];
const { memories, nature, travel, restaurants } = BUILT_IN_LIST_IDS;
const LIST_COMBINATIONS = [[travel], [travel], [nature], [restaurants], [memories, travel], []];

const LATEST_VISIT_MS = Date.UTC(2026, 8, 14, 12);
const VISIT_RANGE_MS = 12 * 365 * 24 * 60 * 60 * 1000;
const MAX_SPREAD_DEGREES = 0.6;

/** Returns a Park–Miller generator of values between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/**
 * Returns `count` geocoded places, clustered around cities, for `journal.places.write`.
 * The same positive `seed` gives the same places and ids, and a smaller `count` gives a prefix.
 */
export function generatePlaces(count: number, seed = 1): Place[] {
  const random = createRandom(seed);
  const generateHex = (length: number) =>
    Math.floor(random() * 16 ** length)
      .toString(16)
      .padStart(length, "0");
  // Cubing concentrates places in the city centre and leaves a few on its outskirts.
  const generateOffset = () => (random() * 2 - 1) ** 3 * MAX_SPREAD_DEGREES * random();

  function pickItem<Item>(items: readonly Item[], fraction = random()): Item {
    return items[Math.floor(fraction * items.length)] as Item;
  }

  return Array.from({ length: count }, (_, index) => {
    const idPrefix = `${generateHex(4)}${generateHex(4)}-${generateHex(4)}-4${generateHex(3)}-8${generateHex(3)}`;
    const [city, countryCode, latitude, longitude] = pickItem(SAMPLE_CITIES, random() ** 2.5);
    const timestamp = new Date(LATEST_VISIT_MS - random() * VISIT_RANGE_MS).toISOString();
    return {
      id: `${idPrefix}-${index.toString(16).padStart(12, "0")}`,
      title: `${pickItem(TITLE_PREFIXES)} ${pickItem(TITLE_SUBJECTS)}`,
      latitude: latitude + generateOffset(),
      longitude: longitude + generateOffset(),
      address: `${city}, ${getCountryName(countryCode)}`,
      city,
      countryCode,
      notes: pickItem(NOTES),
      visitedAt: timestamp.slice(0, 10),
      listIds: pickItem<string[]>(LIST_COMBINATIONS),
      photoId: null,
      source: "manual",
      geocodeState: "done",
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: null,
    };
  });
}
