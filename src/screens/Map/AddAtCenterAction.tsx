import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Point } from "react-native-maps";

import { translate } from "@/locales/translate";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

interface AddAtCenterActionProps {
  point: Point;
  onActivate(): void;
}

/** A screen reader's alternative to the long press. It is invisible and lets touches through. */
export function AddAtCenterAction({ point, onActivate }: AddAtCenterActionProps): ReactElement {
  return (
    <View
      accessible
      role="button"
      aria-label={translate("map.addAtCenter")}
      // TalkBack sends the action, and VoiceOver the tap.
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[styles.target, { left: point.x, top: point.y }]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    pointerEvents: "none",
  },
});
