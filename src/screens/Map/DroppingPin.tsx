import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import type { Point } from "react-native-maps";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useListAppearance } from "@/features/lists/useListAppearance";
import { PIN_ANCHOR, PIN_HEIGHT, PIN_WIDTH } from "@/features/map/pinDimensions";
import { PinShape } from "@/features/map/PinShape";
import { DURATIONS_MS } from "@/theme/tokens";

interface DroppingPinProps {
  point: Point;
  listIds: readonly string[];
}

export const DROP_DURATION_MS = DURATIONS_MS.medium;
const DROP_HEIGHT = 48;

/** A view over the map, because Android draws a marker from a snapshot that cannot animate. */
export function DroppingPin({ point, listIds }: DroppingPinProps): ReactElement {
  const appearance = useListAppearance(listIds);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DROP_DURATION_MS, easing: Easing.out(Easing.back(1.5)) }),
    );
  }, [progress]);

  const dropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (progress.get() - 1) * DROP_HEIGHT }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.pin, { left: point.x, top: point.y }, dropStyle]}>
      <PinShape {...appearance} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    marginLeft: -PIN_WIDTH * PIN_ANCHOR.x,
    marginTop: -PIN_HEIGHT * PIN_ANCHOR.y,
    pointerEvents: "none",
  },
});
