import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import type { ColorRole } from "@/theme/colors";
import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

type ButtonVariant = "primary" | "secondary" | "text" | "danger" | "dangerText";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: "onAccent",
  secondary: "text",
  text: "accent",
  danger: "onDanger",
  dangerText: "danger",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  "aria-label": ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isFilled = variant !== "text" && variant !== "dangerText";
  const isLarge = isFilled && !isCompact;
  const color = isDisabled ? "textMuted" : LABEL_COLORS[variant];

  return (
    <Pressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFilled && [styles.filled, styles[isDisabled ? "disabled" : variant]],
        isLarge && styles.large,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {Icon && !isLoading && <Icon size={isLarge ? 20 : 18} color={colors[color]} />}
      <Text
        variant={isLarge ? "headline" : isCompact && !isFilled ? "label" : "body"}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
  },
  filled: { paddingHorizontal: spacing.xl },
  large: { minHeight: 52 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
