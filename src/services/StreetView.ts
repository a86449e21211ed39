import type { Coordinate } from "@/lib/coordinates";

/** Images have this shape, so that they can be shown without cropping their attribution. */
export const STREET_IMAGE_SIZE = { width: 640, height: 480 };

export interface StreetPanorama {
  /** `heading` is in degrees clockwise from north. */
  getImageSource(heading: number): { uri: string; headers?: Record<string, string> };
}

export interface StreetView {
  /** Resolves to null when there is no panorama nearby, and rejects when the lookup fails. */
  findPanorama(coordinate: Coordinate): Promise<StreetPanorama | null>;
}
