import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type FloatingPillProps = {
  label: string;
  icon?: LucideIcon;
  /** Without it the pill is a caption that lets touches through. */
  onPress?: () => void;
  /** The pill has an 8 pt margin of its own, so position it at a corner with offsets of 0. */
  style?: StyleProp<ViewStyle>;
};

export function FloatingPill({
  label,
  icon: Icon,
  onPress,
  style,
}: FloatingPillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const pill = (
    <View style={styles.pill}>
      {Icon && <Icon size={14} color={colors.text} style={styles.icon} />}
      <Text
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );

  if (!onPress) return <View style={[styles.target, styles.caption, style]}>{pill}</View>;
  return (
    <Pressable aria-label={label} onPress={() => onPress()} style={[styles.target, style]}>
      {pill}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", padding: spacing.sm },
  caption: { pointerEvents: "none" },
  pill: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
