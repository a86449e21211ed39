import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

type BadgeProps = { label: string; icon?: LucideIcon; tone?: Tone };

export function Badge({ label, icon: Icon, tone = "warning" }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={12} strokeWidth={2.4} color={colors[foreground]} />}
      <Text
        variant="micro"
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
