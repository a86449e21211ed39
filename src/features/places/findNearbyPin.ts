import type { Pin } from "@/db/records";
import type { Coordinate } from "@/lib/coordinates";

const NEARBY_RADIUS_METERS = 50;
const METERS_PER_DEGREE = 111_195;

export interface NearbyPin {
  id: string;
  distanceMeters: number;
}

/** Returns the closest pin within 50 m of `coordinate`, other than `excludedId`. */
export function findNearbyPin(
  pins: Iterable<Pin>,
  coordinate: Coordinate,
  excludedId: string | null,
): NearbyPin | null {
  let closest: NearbyPin | null = null;
  for (const pin of pins) {
    const distanceMeters = measureShortDistance(pin, coordinate);
    if (pin.id === excludedId || distanceMeters > NEARBY_RADIUS_METERS) continue;
    if (!closest || distanceMeters < closest.distanceMeters) {
      closest = { id: pin.id, distanceMeters };
    }
  }
  return closest;
}

/** The equirectangular approximation, in metres. Its error is negligible within the radius. */
function measureShortDistance(from: Coordinate, to: Coordinate): number {
  const longitudeGap = Math.abs(to.longitude - from.longitude);
  const eastDegrees =
    Math.min(longitudeGap, 360 - longitudeGap) * Math.cos((to.latitude * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.latitude - from.latitude) * METERS_PER_DEGREE;
}
