import type { LatLng } from "react-native-maps";

export type CountryPolygon = { coordinates: LatLng[]; holes: LatLng[][] };

export type CountryShapes = ReadonlyMap<string, CountryPolygon[]>;
type Ring = [longitude: number, latitude: number][];

let cachedShapes: CountryShapes | undefined;

function convertRing(ring: Ring): LatLng[] {
  return ring.map(([longitude, latitude]) => ({ latitude, longitude }));
}

function convertPolygon([exterior = [], ...holes]: Ring[]): CountryPolygon {
  return { coordinates: convertRing(exterior), holes: holes.map(convertRing) };
}

/** Returns each country's polygons by code. The data loads on the first call, not at launch. */
export async function loadCountryShapes(): Promise<CountryShapes> {
  const { default: countries } = await import("../../../assets/geo/countries.json");
  cachedShapes ??= new Map(
    countries.features.map(({ properties, geometry }) => [
      properties.countryCode,
      geometry.coordinates.map(convertPolygon),
    ]),
  );
  return cachedShapes;
}
