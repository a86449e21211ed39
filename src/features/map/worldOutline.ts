import type { LatLng } from "react-native-maps";

import { projectCoordinate } from "@/lib/mercator";

import outline from "../../../assets/geo/world-outline.json";
import type { Size } from "./viewport";

/** In degrees. `west` must be less than `east`: the outline does not wrap at the antimeridian. */
export type WorldBounds = { west: number; south: number; east: number; north: number };

/** The visible rectangle in outline units, and the points that one unit covers on screen. */
export type Viewport = Size & { x: number; y: number; scale: number };

type CountryOutline = {
  path: string;
  center: number[];
  /** The side of a square with the area of the country's largest polygon. */
  extent: number;
};

const COUNTRIES: Record<string, CountryOutline> = outline.countries;

/** In points. A filled country that is narrower is marked with a dot. */
const DOT_DIAMETER = 3.5;

export const LAND_PATH = Object.values(COUNTRIES)
  .map(({ path }) => path)
  .join("");

function projectToOutline(coordinate: LatLng): { x: number; y: number } {
  const { x, y } = projectCoordinate(coordinate);
  return { x: x * outline.size, y: y * outline.size };
}

/** Centres `bounds` in a box of `size` and crops whichever dimension overflows. */
export function getViewport({ west, south, east, north }: WorldBounds, size: Size): Viewport {
  const topLeft = projectToOutline({ latitude: north, longitude: west });
  const bottomRight = projectToOutline({ latitude: south, longitude: east });
  const scale = Math.max(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  const width = size.width / scale;
  const height = size.height / scale;
  return {
    x: (topLeft.x + bottomRight.x - width) / 2,
    y: (topLeft.y + bottomRight.y - height) / 2,
    width,
    height,
    scale,
  };
}

/** Returns the offset of `coordinate` from the top left of the box, in points. */
export function getOffset(coordinate: LatLng, viewport: Viewport): { left: number; top: number } {
  const { x, y } = projectToOutline(coordinate);
  return { left: (x - viewport.x) * viewport.scale, top: (y - viewport.y) * viewport.scale };
}

/** Joins the countries of each opacity into one SVG path. Unknown codes are skipped. */
export function buildFillPaths(opacityByCountry: ReadonlyMap<string, number>): Map<number, string> {
  const pathByOpacity = new Map<number, string>();
  for (const [countryCode, opacity] of opacityByCountry) {
    const path = COUNTRIES[countryCode]?.path;
    if (path) pathByOpacity.set(opacity, (pathByOpacity.get(opacity) ?? "") + path);
  }
  return pathByOpacity;
}

/** Returns one SVG path with a dot for each country that is too small to see at `scale`. */
export function buildDotPath(countryCodes: Iterable<string>, scale: number): string {
  const diameter = DOT_DIAMETER / scale;
  const radius = diameter / 2;
  const arc = `a${radius} ${radius} 0 1 1`;
  const circle = `m${-radius} 0${arc} ${diameter} 0${arc} ${-diameter} 0z`;
  return Array.from(countryCodes, (countryCode) => {
    const country = COUNTRIES[countryCode];
    return country && country.extent < diameter ? `M${country.center.join(" ")}${circle}` : "";
  }).join("");
}
