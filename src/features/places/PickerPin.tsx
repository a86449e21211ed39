import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useListAppearance } from "@/features/lists/useListAppearance";
import { PIN_ANCHOR, PIN_HEIGHT } from "@/features/map/pinDimensions";
import { PinShape } from "@/features/map/PinShape";
import { translate } from "@/locales/translate";
import { DURATIONS_MS } from "@/theme/tokens";

type PickerPinProps = {
  listIds: readonly string[];
  /** Receives the distance dragged, in points. The pin then slides back to the centre. */
  onDrop: (offset: { x: number; y: number }) => void;
};

const TARGET_SIZE = 64;

/** A pin whose tip marks the centre of its parent. Unlike a map marker, it drags without a hold. */
export function PickerPin({ listIds, onDrop }: PickerPinProps): ReactElement {
  const appearance = useListAppearance(listIds);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const drag = Gesture.Pan()
    .withTestId("picker-pin-drag")
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) => {
      translateX.set(translationX);
      translateY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, { x: translationX, y: translationY });
      translateX.set(withTiming(0, { duration: DURATIONS_MS.slow }));
      translateY.set(withTiming(0, { duration: DURATIONS_MS.slow }));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="img"
        aria-label={translate("placeSheet.map.pin")}
        style={[styles.target, dragStyle]}
      >
        <PinShape {...appearance} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    marginLeft: -TARGET_SIZE / 2,
    marginTop: -(TARGET_SIZE - PIN_HEIGHT) / 2 - PIN_ANCHOR.y * PIN_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
