import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The spoken name. Without it the bar is decoration that screen readers skip. */
  label?: string;
  color?: string;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
};

const BAR_HEIGHT = 8;

export function ProgressBar({
  progress,
  label,
  color,
  trackColor,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.min(100, Math.max(0, progress * 100));

  return (
    <View
      accessible={!!label}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: trackColor ?? colors.border }, style]}
    >
      {percentage > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${percentage}%`, backgroundColor: color ?? colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, overflow: "hidden", borderRadius: RADII.pill },
  fill: { height: "100%", minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
});
