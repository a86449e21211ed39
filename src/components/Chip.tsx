import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import { playSelectionHaptic } from "@/lib/haptics";
import { createStyles } from "@/theme/createStyles";
import { withOpacity } from "@/theme/palette";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { ColorDot } from "./ColorDot";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

// A pressable chip is 36 pt tall inside a 44 pt target, so wrapped chips need only a `columnGap`.

type ChipProps = {
  label: string;
  color?: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` when only one chip of the group can be selected. */
  role?: "checkbox" | "radio";
};

export function Chip({
  label,
  color,
  isSelected,
  onPress,
  role = "checkbox",
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = color ?? colors.accent;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={withHaptic(onPress)}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          styles.outlined,
          isSelected && { borderColor: tint, backgroundColor: withOpacity(tint, 0.12) },
        ]}
      >
        {isSelected && <Check size={16} strokeWidth={2.5} color={tint} style={styles.icon} />}
        {!isSelected && color !== undefined && <ColorDot color={color} />}
        <Text weight="medium" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One of a group of filters that floats over the map. */
export function FilterChip({
  label,
  color,
  isSelected,
  onPress,
}: Omit<ChipProps, "role">): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={withHaptic(onPress)}
      style={styles.target}
    >
      <View style={[styles.pill, styles.floating, isSelected && styles.inverse]}>
        {color !== undefined && <ColorDot color={color} />}
        <Text
          weight="medium"
          color={isSelected ? "inverseText" : "text"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function AddChip({ label, onPress }: Pick<ChipProps, "label" | "onPress">): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Pressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, styles.dashed]}>
        <Plus size={16} color={colors.textSecondary} style={styles.icon} />
        <Text weight="medium" color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function TagChip({ label, color }: Pick<ChipProps, "label" | "color">): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.pill, styles.outlined, styles.tag]}>
      {color !== undefined && <ColorDot color={color} />}
      <Text variant="label" weight="medium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function withHaptic(onPress: () => void): () => void {
  return () => {
    playSelectionHaptic();
    onPress();
  };
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  dashed: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: withOpacity(colors.borderStrong, 0.6),
  },
  floating: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  inverse: { backgroundColor: colors.inverseSurface },
  tag: { minHeight: 28, maxWidth: "100%", paddingHorizontal: spacing.md },
  // Takes the width of a ColorDot, so selecting a chip does not reflow its neighbours.
  icon: { flexShrink: 0, marginLeft: -4, marginRight: -2 },
  label: { flexShrink: 1 },
}));
