import { ApiError } from "@/api/ApiError";
import type { GeocodingApi } from "@/api/createGeocodingApi";
import type { NetworkStatus } from "@/services/NetworkStatus";

import { PARIS_ADDRESS } from "../factories";

/** Answers every coordinate with Paris while `network` is online. */
export function createFakeGeocodingApi(network: NetworkStatus): GeocodingApi {
  return {
    async reverseGeocode() {
      if (!network.isOnline()) throw new ApiError("unreachable", "Network Error");
      return PARIS_ADDRESS;
    },
  };
}
