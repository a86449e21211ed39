import { ApiError } from "@/api/ApiError";
import type { GeocodingApi, ReverseGeocodeResult } from "@/api/createGeocodingApi";
import type { Coordinate } from "@/lib/coordinates";
import type { NetworkStatus } from "@/services/NetworkStatus";

import { PARIS_ADDRESS, TOKYO, TOKYO_ADDRESS } from "../factories";

export const OPEN_SEA = { latitude: 30, longitude: -40 };

export interface FakeGeocodingApi extends GeocodingApi {
  /** The coordinate of every request so far. */
  requests: Coordinate[];
  /** Makes every request reject with `error`; null ends that. */
  setError(error: ApiError | null): void;
  /** Delays the reply to the next request until the returned function is called. */
  deferNextReply(): () => void;
}

/** Answers with Tokyo or the open sea within 1° of those points, and with Paris anywhere else. */
export function createFakeGeocodingApi(network: NetworkStatus): FakeGeocodingApi {
  const requests: Coordinate[] = [];
  const deferrals: Promise<void>[] = [];
  let error: ApiError | null = null;

  return {
    requests,
    setError(nextError) {
      error = nextError;
    },
    deferNextReply() {
      let sendReply = () => {};
      deferrals.push(new Promise((resolve) => (sendReply = resolve)));
      return sendReply;
    },
    async reverseGeocode(coordinate) {
      requests.push(coordinate);
      await deferrals.shift();
      if (!network.isOnline()) throw new ApiError("unreachable", "Network Error");
      if (error) throw error;
      return getResult(coordinate);
    },
  };
}

function getResult({ latitude, longitude }: Coordinate): ReverseGeocodeResult {
  const isNear = (point: Coordinate) =>
    Math.hypot(point.latitude - latitude, point.longitude - longitude) < 1;
  if (isNear(OPEN_SEA)) return { address: null, city: null, countryCode: null };
  return isNear(TOKYO) ? TOKYO_ADDRESS : PARIS_ADDRESS;
}
