import type { Point } from "react-native-maps";

import type { Coordinate } from "@/lib/coordinates";

/** The sphere's diameter as a fraction of its canvas, which leaves room for the halo. */
export const SPHERE_SCALE = 0.88;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns the coordinate at `point` on a square canvas of `size` whose sphere faces `center`, or
 * undefined beside the sphere. globeShader.ts applies the same projection to every pixel.
 */
export function findCoordinateAt(
  point: Point,
  size: number,
  center: Coordinate,
): Coordinate | undefined {
  const radius = (size * SPHERE_SCALE) / 2;
  const x = (point.x - size / 2) / radius;
  const y = (size / 2 - point.y) / radius;
  if (Math.hypot(x, y) > 1) return undefined;

  const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
  const tilt = center.latitude * RADIANS_PER_DEGREE;
  const north = y * Math.cos(tilt) + z * Math.sin(tilt);
  const forward = z * Math.cos(tilt) - y * Math.sin(tilt);
  const longitude = center.longitude + Math.atan2(x, forward) / RADIANS_PER_DEGREE;
  return {
    latitude: Math.atan2(north, Math.hypot(x, forward)) / RADIANS_PER_DEGREE,
    longitude: longitude - 360 * Math.round(longitude / 360),
  };
}
