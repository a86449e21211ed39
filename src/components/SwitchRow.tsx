import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playSelectionHaptic } from "@/lib/haptics";
import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS } from "@/theme/tokens";

import { Pressable } from "./Pressable";
import { Row, type RowProps } from "./Row";

type SwitchRowProps = Pick<RowProps, "title" | "subtitle" | "leading"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      feedback="highlight"
      onPress={toggleValue}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onSwatch },
  thumbOn: { backgroundColor: colors.onAccent },
}));
