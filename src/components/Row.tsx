import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorRole } from "@/theme/colors";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { Pressable } from "./Pressable";
import { Text } from "./Text";

const TITLE_STYLES = {
  regular: { variant: "body", weight: "regular" },
  strong: { variant: "body", weight: "semibold" },
  large: { variant: "headline", weight: "semibold" },
} as const;

export type RowProps = {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row, before `trailing`. */
  value?: string;
  /** Shown opposite the title, or below it when both do not fit on one line. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  emphasis?: keyof typeof TITLE_STYLES;
  titleColor?: ColorRole;
  /** Truncates the title and the subtitle, which wrap by default. */
  numberOfLines?: number;
  onPress?: () => void;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Row({
  title,
  subtitle,
  value,
  badge,
  leading,
  trailing,
  hasChevron = false,
  emphasis = "regular",
  titleColor = "text",
  numberOfLines,
  onPress,
  isDisabled = false,
  "aria-label": ariaLabel,
  style,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  // In the title's line, the value drops below the title when large text leaves no room for both.
  const isValueInTitleLine = !subtitle && numberOfLines === undefined;
  const valueText = !!value && (
    <Text
      variant={emphasis === "regular" ? "body" : "caption"}
      color="textMuted"
      style={!isValueInTitleLine && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            {...TITLE_STYLES[emphasis]}
            color={isDisabled ? "textMuted" : titleColor}
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {title}
          </Text>
          {isValueInTitleLine && valueText}
          {badge}
        </View>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {!isValueInTitleLine && valueText}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textMuted} style={styles.chevron} />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable
      feedback="highlight"
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  // Keeps a right-to-left title beside its leading picture.
  text: { flexShrink: 1, textAlign: "left" },
  value: { maxWidth: "45%", textAlign: "right" },
  chevron: { marginLeft: -SPACING.xs },
});
