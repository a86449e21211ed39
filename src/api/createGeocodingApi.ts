import type { AxiosInstance } from "axios";
import { z } from "zod";

import type { Coordinate } from "@/lib/coordinates";

import { parseResponse } from "./parseResponse";

const resultSchema = z.object({
  address: z.string().nullable(),
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
});

export type ReverseGeocodeResult = z.infer<typeof resultSchema>;

export interface GeocodingApi {
  reverseGeocode(coordinate: Coordinate): Promise<ReverseGeocodeResult>;
}

export function createGeocodingApi(client: AxiosInstance): GeocodingApi {
  return {
    async reverseGeocode({ latitude, longitude }) {
      const params = { lat: latitude, lng: longitude };
      return parseResponse(await client.get("/geo/reverse", { params }), resultSchema);
    },
  };
}
