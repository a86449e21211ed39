import { isValidCoordinate, type Coordinate } from "@/lib/coordinates";
import type { RawLocation } from "@/services/PhotoLibrary";

/** Treats (0, 0) as no location: cameras without a GPS fix and Android's redaction both write it. */
export function parsePhotoLocation(rawLocation: RawLocation | null): Coordinate | null {
  if (!rawLocation) return null;
  const location = {
    latitude: parseFloat(String(rawLocation.latitude)),
    longitude: parseFloat(String(rawLocation.longitude)),
  };
  const isOrigin = location.latitude === 0 && location.longitude === 0;
  return isValidCoordinate(location) && !isOrigin ? location : null;
}
