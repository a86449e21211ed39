import { memo, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { TONES } from "@/components/tones";
import { CONDITION_APPEARANCES } from "@/features/sync/conditionAppearances";
import type { SyncCondition } from "@/features/sync/useSyncSummary";
import { createStyles } from "@/theme/createStyles";
import { useTheme } from "@/theme/useTheme";

import { PhoneDrawing } from "./PhoneDrawing";

interface SyncIllustrationProps {
  condition: SyncCondition;
  /** Draws the journal on the second phone too. */
  isLinked: boolean;
}

const DOT_OPACITIES = [0.35, 0.65, 1];

/** Two phones with the state of the cloud between them. */
export const SyncIllustration = memo(function SyncIllustration({
  condition,
  isLinked,
}: SyncIllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon: Icon, tone } = CONDITION_APPEARANCES[condition];
  const color = colors[TONES[tone].foreground];
  const isBusy = condition === "syncing" || condition === "signingIn";

  const dots = DOT_OPACITIES.map((opacity) => (
    <View key={opacity} style={[styles.dot, { opacity, backgroundColor: color }]} />
  ));

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[TONES[tone].background] }]}>
      <PhoneDrawing hasJournal style={styles.leftPhone} />
      <View style={styles.link}>{dots}</View>
      <View style={styles.badge}>
        {isBusy ? <ActivityIndicator color={color} /> : <Icon size={26} color={color} />}
      </View>
      <View style={[styles.link, styles.mirrored]}>{dots}</View>
      <PhoneDrawing hasJournal={isLinked} style={styles.rightPhone} />
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  leftPhone: { transform: [{ rotate: "-5deg" }] },
  rightPhone: { transform: [{ rotate: "5deg" }] },
  link: { flex: 1, maxWidth: 44, flexDirection: "row", justifyContent: "space-evenly" },
  mirrored: { flexDirection: "row-reverse" },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  badge: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
