import type { Coordinate } from "./coordinates";

/** A Web Mercator position. The world spans 0 to 1, eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const TILE_SIZE = 256;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectLongitude(longitude: number): number {
  return longitude / 360 + 0.5;
}

/** Latitudes beyond 85.05°, which the projection cannot show, map to its edge. */
export function projectLatitude(latitude: number): number {
  const y = 0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return y < 0 ? 0 : y > 1 ? 1 : y;
}

export function projectCoordinate({ latitude, longitude }: Coordinate): WorldPoint {
  return { x: projectLongitude(longitude), y: projectLatitude(latitude) };
}

/** `x` may lie in any copy of the world; the longitude is always within ±180°. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Returns the width of the world in points at `zoom`. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE);
}
