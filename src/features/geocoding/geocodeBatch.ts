import { hasErrorCode } from "@/api/ApiError";
import type { GeocodingApi, ReverseGeocodeResult } from "@/api/createGeocodingApi";
import type { Journal } from "@/db/createJournal";
import type { PlaceChanges } from "@/db/createPlaceRepository";
import type { Place } from "@/db/records";
import { isSameCoordinate } from "@/lib/coordinates";
import { translate } from "@/locales/translate";

import { titleSchema } from "../places/placeFieldSchemas";

export const MAX_CONCURRENT_LOOKUPS = 6;

export interface BatchOutcome {
  /** The places to try again. Those that failed come last, so they cannot block the others. */
  retryIds: string[];
  errors: unknown[];
}

interface Lookup {
  place: Place;
  /** Null when the API refused the coordinate. */
  result: ReverseGeocodeResult | null;
}

export function needsGeocoding(place: Place): boolean {
  return place.geocodeState === "pending" && place.deletedAt === null;
}

/** Looks up the pending places among `placeIds` and stores the results in one transaction. */
export async function geocodeBatch(
  journal: Journal,
  api: GeocodingApi,
  placeIds: readonly string[],
): Promise<BatchOutcome> {
  const remainingPlaces = placeIds.flatMap((id) => journal.places.findById(id) ?? []);
  const lookups: Lookup[] = [];
  const failedIds: string[] = [];
  const errors: unknown[] = [];

  // A worker stops at its first error, so an outage costs one request per worker.
  async function runWorker(): Promise<void> {
    while (!errors.some((error) => hasErrorCode(error, "rate_limited"))) {
      const place = remainingPlaces.shift();
      if (!place) return;
      try {
        if (needsGeocoding(place)) lookups.push(await lookUpPlace(api, place));
      } catch (error) {
        failedIds.push(place.id);
        errors.push(error);
        return;
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_LOOKUPS }, runWorker));
  if (lookups.length > 0) {
    journal.transact(() => lookups.forEach((lookup) => storeLookup(journal, lookup)));
  }
  return { retryIds: [...remainingPlaces.map(({ id }) => id), ...failedIds], errors };
}

async function lookUpPlace(api: GeocodingApi, place: Place): Promise<Lookup> {
  const { latitude, longitude } = place;
  try {
    return { place, result: await api.reverseGeocode({ latitude, longitude }) };
  } catch (error) {
    if (hasErrorCode(error, "invalid_request")) return { place, result: null };
    throw error;
  }
}

/** Discards the result if the place was moved, deleted or geocoded during the request. */
function storeLookup(journal: Journal, { place, result }: Lookup): void {
  const current = journal.places.findById(place.id);
  if (!current || !needsGeocoding(current) || !isSameCoordinate(current, place)) return;
  journal.places.updateAutomatically(place.id, buildChanges(current, result));
}

function buildChanges(place: Place, result: ReverseGeocodeResult | null): PlaceChanges {
  if (!result) return { geocodeState: "failed" };
  const isUntitledPhoto =
    place.source === "photo" && place.title === translate("common.untitledPlace");
  // A city name can be longer than a title may be.
  const cityTitle = titleSchema.safeParse(result.city).data;
  const title = isUntitledPhoto && cityTitle ? cityTitle : place.title;
  return { ...result, title, geocodeState: "done" };
}
