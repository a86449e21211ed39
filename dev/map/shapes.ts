import { projectCoordinate, type WorldPoint } from "@/lib/mercator";

import type { LatLng } from "react-native-maps";

/** The part of one copy of the world that the canvas shows, in world units. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
  zoom: number;
  /** The width of the world in CSS pixels. */
  worldSize: number;
}

export interface Shape {
  rings: WorldPoint[][];
  bounds: Pick<Frame, "left" | "top" | "right" | "bottom">;
}

const MIN_SEGMENT_LENGTH = 0.75;

export function createShape(coordinates: LatLng[], holes: LatLng[][] = []): Shape {
  const exterior = coordinates.map(projectCoordinate);
  const xs = exterior.map(({ x }) => x);
  const ys = exterior.map(({ y }) => y);
  return {
    rings: [exterior, ...holes.map((hole) => hole.map(projectCoordinate))],
    bounds: {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    },
  };
}

export function toPixels({ x, y }: WorldPoint, frame: Frame): [x: number, y: number] {
  return [(x - frame.left) * frame.worldSize, (y - frame.top) * frame.worldSize];
}

export function isInFrame({ left, top, right, bottom }: Shape["bounds"], frame: Frame): boolean {
  return right >= frame.left && left <= frame.right && bottom >= frame.top && top <= frame.bottom;
}

/** Returns the outline of `shape` in CSS pixels, without segments too short to see. */
export function traceShape({ rings }: Shape, frame: Frame): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    let [lastX, lastY] = [Infinity, Infinity];
    for (const point of ring) {
      const [x, y] = toPixels(point, frame);
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_SEGMENT_LENGTH) continue;
      if (lastX === Infinity) path.moveTo(x, y);
      else path.lineTo(x, y);
      [lastX, lastY] = [x, y];
    }
    path.closePath();
  }
  return path;
}
