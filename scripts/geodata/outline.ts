import { geoMercator, geoPath } from "d3-geo";
import type { Position } from "geojson";

import { type CountryCollection, getPolygons, mapRings, runMapshaper } from "./geometry";

const WORLD_SIZE = 4096;
const SIMPLIFY_INTERVAL = 1.6;
const MIN_ISLAND_AREA = 5;

type CountryOutline = { path: string; center: number[]; extent: number };
type WorldOutline = { size: number; countries: Record<string, CountryOutline> };

const mercator = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([WORLD_SIZE / 2, WORLD_SIZE / 2]);
const planar = geoPath();

function projectRing(ring: Position[]): Position[] {
  return ring.map((position) => mercator(position as [number, number])!);
}

/** Relative steps take about half the characters of absolute coordinates. */
function formatRing(ring: Position[]): string {
  const steps = ring
    .slice(1, -1)
    .flatMap(([x, y], index) => [x! - ring[index]![0]!, y! - ring[index]![1]!]);
  return `M${ring[0]!.join(" ")}l${steps.join(" ").replaceAll(" -", "-")}z`;
}

/** The centre of the largest polygon and the side of a square of its area. */
function measureMainland(polygons: Position[][][]): Omit<CountryOutline, "path"> {
  const mainland = polygons
    .map((coordinates) => ({ type: "Polygon" as const, coordinates }))
    .reduce((largest, polygon) =>
      planar.area(polygon) > planar.area(largest) ? polygon : largest,
    );
  return {
    center: planar.centroid(mainland).map(Math.round),
    extent: Math.round(Math.sqrt(planar.area(mainland))),
  };
}

/** Web Mercator SVG paths. A country smaller than one unit has an empty path. */
export async function buildWorldOutline(fills: CountryCollection): Promise<WorldOutline> {
  const projected = mapRings(fills, projectRing);
  const simplified = await runMapshaper(
    { projected },
    [
      `-simplify planar interval=${SIMPLIFY_INTERVAL}`,
      `-filter-islands min-area=${MIN_ISLAND_AREA}`,
      "-snap precision=1",
      "-clean gap-fill-area=0",
    ],
    1,
  );
  const paths = new Map(
    simplified.features.map(({ geometry, properties }) => [
      properties.countryCode,
      getPolygons(geometry).flat().map(formatRing).join(""),
    ]),
  );
  const entries = projected.features.map(({ geometry, properties: { countryCode } }) => [
    countryCode,
    { path: paths.get(countryCode) ?? "", ...measureMainland(getPolygons(geometry)) },
  ]);
  return { size: WORLD_SIZE, countries: Object.fromEntries(entries) };
}
