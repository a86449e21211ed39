import type { Coordinate } from "@/lib/coordinates";
import {
  getZoomForWorldSize,
  projectCoordinate,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
} from "@/lib/mercator";
import type { MapCamera } from "@/services/MapComponents";

import { groupByCell } from "./groupByCell";
import { findInViewport, type Size } from "./viewport";

/** The least that Google's SDKs allow. Android can raise it for a large map view. */
export const MIN_ZOOM = 2;
export const NEIGHBOURHOOD_ZOOM = 14;

/** Space for a marker between the outermost coordinate and the edge, in points. */
const DEFAULT_MARGIN = 36;

interface LongitudeRange {
  west: number;
  /** Exceeds 180 when the range crosses the antimeridian. */
  east: number;
}

/** Returns the narrowest range that holds every longitude: the complement of the widest gap. */
function findLongitudeRange(coordinates: readonly Coordinate[]): LongitudeRange {
  const longitudes = Float64Array.from(coordinates, ({ longitude }) => longitude).sort();
  let range = { west: longitudes[0] ?? 0, east: longitudes[longitudes.length - 1] ?? 0 };
  let previous = range.west;
  for (const longitude of longitudes) {
    const east = previous + 360;
    if (east - longitude < range.east - range.west) range = { west: longitude, east };
    previous = longitude;
  }
  return range;
}

function fitAll(coordinates: readonly Coordinate[], size: Size): MapCamera {
  const { west, east } = findLongitudeRange(coordinates);
  const [left, right] = [projectLongitude(west), projectLongitude(east)];
  const top = projectLatitude(coordinates.reduce((max, item) => Math.max(max, item.latitude), -90));
  const bottom = projectLatitude(
    coordinates.reduce((min, item) => Math.min(min, item.latitude), 90),
  );
  const worldSize = Math.min(size.width / (right - left), size.height / (bottom - top));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: getZoomForWorldSize(worldSize),
  };
}

/** Returns the mean position of the most crowded part of the world. */
function findDensestCoordinate(coordinates: readonly Coordinate[]): Coordinate | undefined {
  const [densestCell] = groupByCell(coordinates.map(projectCoordinate), MIN_ZOOM);
  return densestCell && unprojectPoint(densestCell.center);
}

/**
 * Returns the closest camera that shows `coordinates` in a map of `size`, or undefined for none.
 * When they lie too far apart for the map, it shows the part of the world that holds the most.
 */
export function fitCamera(
  coordinates: readonly Coordinate[],
  { width, height }: Size,
  maxZoom = NEIGHBOURHOOD_ZOOM,
  margin = DEFAULT_MARGIN,
): MapCamera | undefined {
  const center = findDensestCoordinate(coordinates);
  if (!center) return undefined;

  const size = {
    width: Math.max(1, width - 2 * margin),
    height: Math.max(1, height - 2 * margin),
  };
  let camera = fitAll(coordinates, size);
  if (camera.zoom < MIN_ZOOM) {
    camera = { center, zoom: MIN_ZOOM };
    const visibleCoordinates = findInViewport(coordinates, { camera, size });
    if (visibleCoordinates.length > 0) camera = fitAll(visibleCoordinates, size);
  }
  return { center: camera.center, zoom: Math.min(camera.zoom, maxZoom) };
}
