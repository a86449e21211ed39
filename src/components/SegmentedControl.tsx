import type { ReactElement } from "react";
import { View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type SegmentedControlProps<Value extends string> = {
  /** The group's spoken name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "text" : "textSecondary"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows, isDark }) => ({
  track: { flexDirection: "row", borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selected: {
    backgroundColor: isDark ? colors.mapBorder : colors.surface,
    boxShadow: shadows.floating,
  },
}));
