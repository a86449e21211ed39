import Pointer from "lucide-react-native/icons/pointer";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { useLists } from "@/state/useLists";
import { useRuntime } from "@/state/useRuntime";
import { createStyles } from "@/theme/createStyles";
import { withOpacity } from "@/theme/palette";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

/** Says how to add a place when the journal, or the list `listId`, has none. */
export function EmptyHint({ listId }: { listId: string | null }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { listsById } = useLists();
  const hasPlaces = useStore(useRuntime().stores.pins, ({ pins }) => pins.size > 0);
  const emptyList = hasPlaces && listId !== null ? listsById.get(listId) : undefined;

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.halo}>
        <View style={styles.icon}>
          <Pointer size={24} color={colors.accent} />
        </View>
      </View>
      <Text weight="medium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
        {emptyList
          ? translate("map.emptyListHint", { name: emptyList.name })
          : translate("map.emptyHint")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    // A long press on the hint itself should do what the hint says.
    pointerEvents: "none",
  },
  halo: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.accentSoft, 0.45),
  },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.accentSoft },
  text: { flex: 1 },
}));
