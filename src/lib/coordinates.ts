export interface Coordinate {
  latitude: number;
  longitude: number;
}

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

export function isValidCoordinate({ latitude, longitude }: Coordinate): boolean {
  return Math.abs(latitude) <= MAX_LATITUDE && Math.abs(longitude) <= MAX_LONGITUDE;
}

export function isSameCoordinate(first: Coordinate, second: Coordinate): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

/** Formats decimal degrees with five decimals, which is about one metre. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}
