import { geoArea } from "d3-geo";
import type { Position } from "geojson";

import { type Area, type CountryCollection, getPolygons, mapRings, runMapshaper } from "./geometry";
import type { LandCollection } from "./land";

// Google Maps turns longitude 180 into -180 and draws each edge the short way round the globe.
const MERCATOR_BOUNDS = "-179.999,-85.05,179.999,85.05";
const MAX_EDGE_DEGREES = 90;
const EARTH_RADIUS_KM = 6371;
const SMALL_COUNTRY_AREA_KM2 = 3000;
const MIN_FRAGMENT_AREA_KM2 = 12;
const PRECISION_DEGREES = 0.001;

function getAreaKm2(area: Area): number {
  // d3 expects clockwise exterior rings, the reverse of RFC 7946.
  const coordinates = getPolygons(area).map((rings) => rings.map((ring) => ring.toReversed()));
  return geoArea({ type: "MultiPolygon", coordinates }) * EARTH_RADIUS_KM ** 2;
}

function clipToLand(
  countries: CountryCollection,
  land: LandCollection,
): Promise<CountryCollection> {
  return runMapshaper(
    { countries, land },
    ["-target countries", "-clip land", `-clip bbox=${MERCATOR_BOUNDS}`],
    0.00001,
  );
}

function filterCountries(
  countries: CountryCollection,
  isIncluded: (countryCode: string) => boolean,
): CountryCollection {
  const features = countries.features.filter(({ properties }) =>
    isIncluded(properties.countryCode),
  );
  return { ...countries, features };
}

function splitLongEdges(ring: Position[]): Position[] {
  return ring.flatMap((end, index) => {
    const start = ring[index - 1] ?? end;
    const partCount = Math.ceil(Math.abs(end[0]! - start[0]!) / MAX_EDGE_DEGREES);
    const waypoints = Array.from({ length: partCount - 1 }, (_, partIndex) =>
      start.map((value, axis) => value + ((end[axis]! - value) * (partIndex + 1)) / partCount),
    );
    return [...waypoints, end];
  });
}

/** The lookup polygons cut to the coastline; small countries take the detailed one. */
export async function buildFills(
  lookupPolygons: CountryCollection,
  coarseLand: LandCollection,
  detailedLand: LandCollection,
): Promise<CountryCollection> {
  const detailed = await clipToLand(lookupPolygons, detailedLand);
  const smallCodes = new Set(
    detailed.features
      .filter(({ geometry }) => getAreaKm2(geometry) < SMALL_COUNTRY_AREA_KM2)
      .map(({ properties }) => properties.countryCode),
  );
  const small = filterCountries(detailed, (code) => smallCodes.has(code));
  const large = filterCountries(
    await clipToLand(lookupPolygons, coarseLand),
    (code) => !smallCodes.has(code),
  );
  // Both layers share one topology, so a border is simplified once for both of its sides.
  const fills = await runMapshaper(
    { large, small },
    [
      "-each target=large isSmall=false",
      `-filter-islands target=large min-area=${MIN_FRAGMENT_AREA_KM2}km2`,
      "-each target=small isSmall=true",
      "-merge-layers target=large,small",
      "-explode",
      `-simplify variable interval="isSmall ? 300 : 2000" keep-shapes`,
      `-snap precision=${PRECISION_DEGREES}`,
      "-clean overlap-rule=min-area gap-fill-area=0",
      "-dissolve countryCode",
      "-sort countryCode",
    ],
    PRECISION_DEGREES,
  );
  return mapRings(fills, splitLongEdges);
}
