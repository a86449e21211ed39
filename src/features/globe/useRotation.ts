import { useCallback, useEffect } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";

import type { Coordinate } from "@/lib/coordinates";
import { RADIANS_PER_DEGREE } from "@/lib/mercator";
import { useIsMotionReduced } from "@/lib/useIsMotionReduced";

import { advanceRotation, AT_REST, offsetCenter, type Rotation } from "./rotation";

interface RotationOptions {
  initialCenter: Coordinate;
  radius: number;
  isActive: boolean;
}

/** The first frame after the app returns from the background would otherwise jump. */
const MAX_FRAME_DURATION_MS = 100;

/** Spins a globe and lets `pan` drag it. Both run on the UI thread and render nothing in React. */
export function useRotation({ initialCenter, radius, isActive }: RotationOptions): {
  rotation: SharedValue<Rotation>;
  pan: PanGesture;
} {
  const isMotionReduced = useIsMotionReduced();
  const rotation = useSharedValue({ center: initialCenter, velocity: AT_REST });
  const isHeld = useSharedValue(false);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      if (isHeld.get()) return;
      const seconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000;
      rotation.set(advanceRotation(rotation.get(), seconds));
    },
    [isHeld, rotation],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(
    () => frameCallback.setActive(isActive && !isMotionReduced),
    [frameCallback, isActive, isMotionReduced],
  );

  const degreesPerPoint = 1 / (radius * RADIANS_PER_DEGREE);
  function convertToDegrees(x: number, y: number): Coordinate {
    "worklet";
    return { latitude: y * degreesPerPoint, longitude: -x * degreesPerPoint };
  }

  const pan = Gesture.Pan()
    .withTestId("globe-pan")
    .onBegin(() => {
      isHeld.set(true);
      rotation.set({ center: rotation.get().center, velocity: AT_REST });
    })
    .onChange(({ changeX, changeY }) => {
      const center = offsetCenter(rotation.get().center, convertToDegrees(changeX, changeY));
      rotation.set({ center, velocity: AT_REST });
    })
    .onEnd(({ velocityX, velocityY }) => {
      const velocity = convertToDegrees(velocityX, velocityY);
      rotation.set({ center: rotation.get().center, velocity });
    })
    .onFinalize(() => isHeld.set(false));

  return { rotation, pan };
}
