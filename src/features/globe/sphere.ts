import type { Point } from "react-native-maps";

import type { Coordinate } from "@/lib/coordinates";
import { RADIANS_PER_DEGREE } from "@/lib/mercator";

/** The sphere's diameter as a fraction of its canvas, which leaves room for the halo. */
export const SPHERE_SCALE = 0.88;

/** Half the minimum touch size, in points. */
const TAP_RADIUS = 22;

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

/** The inverse of `findCoordinateAt`. Returns undefined for a coordinate on the far side. */
function projectToCanvas(
  coordinate: Coordinate,
  size: number,
  center: Coordinate,
): Point | undefined {
  const latitude = coordinate.latitude * RADIANS_PER_DEGREE;
  const longitude = (coordinate.longitude - center.longitude) * RADIANS_PER_DEGREE;
  const tilt = center.latitude * RADIANS_PER_DEGREE;
  const north = Math.sin(latitude);
  const forward = Math.cos(latitude) * Math.cos(longitude);
  const x = Math.cos(latitude) * Math.sin(longitude);
  const y = north * Math.cos(tilt) - forward * Math.sin(tilt);
  const z = north * Math.sin(tilt) + forward * Math.cos(tilt);
  const radius = (size * SPHERE_SCALE) / 2;
  return z < 0 ? undefined : { x: size / 2 + x * radius, y: size / 2 - y * radius };
}

/**
 * Returns the visible pin nearest to a tap at `point`, if one is within 22 pt. Near the limb, a few
 * points span more degrees than the flat map then shows, so the tapped coordinate could miss it.
 */
export function findPinAt<Item extends Coordinate>(
  pins: readonly Item[],
  point: Point,
  size: number,
  center: Coordinate,
): Item | undefined {
  let nearestPin: Item | undefined;
  let nearestDistance = TAP_RADIUS;
  for (const pin of pins) {
    const pinPoint = projectToCanvas(pin, size, center);
    const distance = pinPoint ? Math.hypot(pinPoint.x - point.x, pinPoint.y - point.y) : Infinity;
    if (distance < nearestDistance) {
      nearestPin = pin;
      nearestDistance = distance;
    }
  }
  return nearestPin;
}
