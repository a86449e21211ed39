import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { Swatch } from "@/theme/palette";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";

type ColorSwatchesProps = {
  /** The group's spoken name. */
  label: string;
  swatches: readonly Swatch[];
  /** The selected swatch's `hex`. */
  value: string;
  onChange: (hex: string) => void;
  style?: StyleProp<ViewStyle>;
};

// At this width, neighbouring 44 pt targets overlap only in the gap between their swatches.
const MIN_COLUMN_WIDTH = 40;

/** One row where the swatches fit, and two equal rows otherwise. */
export function ColorSwatches({
  label,
  swatches,
  value,
  onChange,
  style,
}: ColorSwatchesProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const rowCount = width >= swatches.length * MIN_COLUMN_WIDTH ? 1 : 2;
  const columnCount = Math.ceil(swatches.length / rowCount);

  function selectColor(hex: string): void {
    playSelectionHaptic();
    onChange(hex);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.group, style]}
    >
      {swatches.map(({ name, hex }) => {
        const isSelected = hex === value.toUpperCase();
        return (
          <View key={hex} style={[styles.column, { width: `${100 / columnCount}%` }]}>
            <Pressable
              role="radio"
              aria-label={translate(`colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => selectColor(hex)}
              style={styles.target}
            >
              <View style={[styles.ring, isSelected && { borderColor: hex }]}>
                <View style={[styles.swatch, { backgroundColor: hex }]}>
                  {isSelected && <Check size={18} strokeWidth={2.6} color={colors.onSwatch} />}
                </View>
              </View>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  column: { alignItems: "center" },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADII.pill },
  swatch: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
