import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/theme/createStyles";
import { useTheme } from "@/theme/useTheme";

import { Field, type FieldProps } from "./Field";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

type FieldButtonProps = Pick<FieldProps, "label" | "error" | "style"> & {
  value: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Replaces `icon`, such as with a thumbnail. */
  leading?: ReactNode;
  /** A control of its own beside the button, such as a remove button. */
  trailing?: ReactNode;
  /** Draws `value` as a call to action, such as "Add photo". */
  isPrompt?: boolean;
  "aria-label"?: string;
};

export function FieldButton({
  label,
  error,
  style,
  value,
  onPress,
  icon: Icon,
  leading,
  trailing,
  isPrompt = false,
  "aria-label": ariaLabel = isPrompt ? value : `${label}, ${value}`,
}: FieldButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Field label={label} error={error} style={style}>
      <View style={[styles.frame, !!error && styles.invalid]}>
        <Pressable
          feedback="highlight"
          aria-label={ariaLabel}
          onPress={() => onPress()}
          style={styles.button}
        >
          {leading ??
            (Icon && (
              <Icon
                size={18}
                color={isPrompt ? colors.accent : colors.textMuted}
                style={styles.icon}
              />
            ))}
          <Text
            color={isPrompt ? "accent" : "text"}
            weight={isPrompt ? "semibold" : "regular"}
            style={styles.value}
          >
            {value}
          </Text>
        </Pressable>
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  button: {
    flex: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  icon: { flexShrink: 0 },
  value: { flexShrink: 1 },
}));
