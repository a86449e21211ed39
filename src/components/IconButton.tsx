import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { ColorRole } from "@/theme/colors";
import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";

const VARIANTS = {
  plain: { diameter: 36, iconSize: 18, color: "textMuted" },
  muted: { diameter: 36, iconSize: 20, color: "textSecondary" },
  accent: { diameter: 36, iconSize: 22, color: "onAccent" },
  floating: { diameter: 44, iconSize: 22, color: "text" },
  fab: { diameter: 56, iconSize: 24, color: "onAccent" },
} satisfies Record<string, { diameter: number; iconSize: number; color: ColorRole }>;

type IconButtonProps = {
  icon: LucideIcon;
  /** The spoken name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "muted",
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { diameter, iconSize, color } = VARIANTS[variant];

  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, styles[variant], { width: diameter, height: diameter }]}>
        <Icon size={iconSize} color={colors[color]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  disabled: { opacity: 0.35 },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accent },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  fab: { backgroundColor: colors.accent, boxShadow: shadows.raised },
}));
