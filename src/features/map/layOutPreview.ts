import type { Point } from "react-native-maps";

import type { Coordinate } from "@/lib/coordinates";
import type { MapCamera } from "@/services/MapComponents";

import { fitCamera, MIN_ZOOM } from "./fitCamera";
import { PIN_HEIGHT, PIN_WIDTH } from "./pinDimensions";
import { getPaddedSize, getScreenPoint, NO_PADDING, type Size } from "./viewport";

/** A pin stands above its coordinate, so the camera's target lies below the centre. */
export const PREVIEW_PADDING = { ...NO_PADDING, top: 28 };

const EDGE_MARGIN = 22;
const WORLD_CAMERA: MapCamera = { center: { latitude: 30, longitude: 10 }, zoom: MIN_ZOOM };
const MAX_MARKER_COUNT = 16;
/** In points. Pins may overlap as long as nearly half of each head shows. */
const MIN_MARKER_DISTANCE = 16;

function isPinInside({ x, y }: Point, { width, height }: Size): boolean {
  return x >= PIN_WIDTH / 2 && x <= width - PIN_WIDTH / 2 && y >= PIN_HEIGHT && y <= height;
}

/** Fits a camera to `pins`, and selects up to 16 that are neither clipped nor hidden by another. */
export function layOutPreview<Item extends Coordinate>(
  pins: readonly Item[],
  size: Size,
  maxZoom: number,
): { camera: MapCamera; drawnPins: Item[] } {
  const paddedSize = getPaddedSize(size, PREVIEW_PADDING);
  const camera = fitCamera(pins, paddedSize, maxZoom, EDGE_MARGIN) ?? WORLD_CAMERA;
  const markers: { pin: Item; point: Point }[] = [];

  for (const pin of pins) {
    const point = getScreenPoint(pin, { camera, size, padding: PREVIEW_PADDING });
    const isHidden = markers.some(
      (other) => Math.hypot(other.point.x - point.x, other.point.y - point.y) < MIN_MARKER_DISTANCE,
    );
    if (isPinInside(point, size) && !isHidden) markers.push({ pin, point });
    if (markers.length === MAX_MARKER_COUNT) break;
  }
  return { camera, drawnPins: markers.map(({ pin }) => pin) };
}
