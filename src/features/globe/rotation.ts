import { clamp } from "react-native-reanimated";

import type { Coordinate } from "@/lib/coordinates";

/** The coordinate that faces the viewer, and its velocity in degrees per second. */
export interface Rotation {
  center: Coordinate;
  velocity: Coordinate;
}

export const AT_REST: Coordinate = { latitude: 0, longitude: 0 };

/** Westward, so that the surface moves eastward as the Earth's does. */
const IDLE_LONGITUDE_VELOCITY = -5;
const INERTIA_TIME_CONSTANT_SECONDS = 0.6;
const MAX_TILT_DEGREES = 70;

export function offsetCenter(center: Coordinate, offset: Coordinate): Coordinate {
  "worklet";
  return {
    latitude: clamp(center.latitude + offset.latitude, -MAX_TILT_DEGREES, MAX_TILT_DEGREES),
    longitude: (center.longitude + offset.longitude) % 360,
  };
}

/** Advances `rotation` by one frame, during which a fling decays towards the idle spin. */
export function advanceRotation({ center, velocity }: Rotation, seconds: number): Rotation {
  "worklet";
  const decay = Math.exp(-seconds / INERTIA_TIME_CONSTANT_SECONDS);
  return {
    center: offsetCenter(center, {
      latitude: velocity.latitude * seconds,
      longitude: velocity.longitude * seconds,
    }),
    velocity: {
      latitude: velocity.latitude * decay,
      longitude: IDLE_LONGITUDE_VELOCITY + (velocity.longitude - IDLE_LONGITUDE_VELOCITY) * decay,
    },
  };
}
