import type { EdgePadding, Point } from "react-native-maps";

import type { Coordinate } from "@/lib/coordinates";
import { getWorldSize, projectCoordinate, unprojectPoint } from "@/lib/mercator";
import type { MapCamera } from "@/services/MapComponents";

export interface Size {
  width: number;
  height: number;
}

export interface MapViewport {
  camera: MapCamera;
  size: Size;
  padding?: EdgePadding;
}

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function getPaddedSize({ width, height }: Size, padding: EdgePadding): Size {
  return {
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
}

/** Returns the position of `coordinate` from the map's top left, in the nearest copy of the world. */
export function getScreenPoint(
  coordinate: Coordinate,
  { camera, size, padding = NO_PADDING }: MapViewport,
): Point {
  const worldSize = getWorldSize(camera.zoom);
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera.center);
  const paddedSize = getPaddedSize(size, padding);
  const deltaX = point.x - center.x;
  return {
    x: padding.left + paddedSize.width / 2 + (deltaX - Math.round(deltaX)) * worldSize,
    y: padding.top + paddedSize.height / 2 + (point.y - center.y) * worldSize,
  };
}

/** Returns a test for lying within `margin` points of the viewport, also across the antimeridian. */
export function createViewportTest(
  { camera, size, padding = NO_PADDING }: MapViewport,
  margin = 0,
): (coordinate: Coordinate) => boolean {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinate(camera.center);
  const paddedSize = getPaddedSize(size, padding);
  const left = center.x - (padding.left + paddedSize.width / 2 + margin) / worldSize;
  const top = center.y - (padding.top + paddedSize.height / 2 + margin) / worldSize;
  const bottom = top + (size.height + 2 * margin) / worldSize;

  const west = unprojectPoint({ x: left, y: top }).longitude;
  const longitudeSpan = ((size.width + 2 * margin) / worldSize) * 360;
  // A polar coordinate is drawn at the edge of the projection.
  const north = top <= 0 ? 90 : unprojectPoint({ x: left, y: top }).latitude;
  const south = bottom >= 1 ? -90 : unprojectPoint({ x: left, y: bottom }).latitude;

  return ({ latitude, longitude }) =>
    latitude >= south && latitude <= north && (longitude - west + 360) % 360 <= longitudeSpan;
}

export function findInViewport<Item extends Coordinate>(
  items: readonly Item[],
  viewport: MapViewport,
  margin = 0,
): Item[] {
  return items.filter(createViewportTest(viewport, margin));
}
