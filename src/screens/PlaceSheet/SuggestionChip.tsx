import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { playSelectionHaptic } from "@/lib/haptics";
import { createStyles } from "@/theme/createStyles";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

type SuggestionChipProps = {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Fills a field with one tap. */
export function SuggestionChip({
  label,
  icon: Icon,
  onPress,
  style,
}: SuggestionChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Pressable
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.target, style]}
    >
      <View style={styles.pill}>
        {Icon && <Icon size={15} color={colors.accent} />}
        <Text
          variant="label"
          color="accent"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
}));
