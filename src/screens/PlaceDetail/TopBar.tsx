import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";

export const TOP_BAR_HEIGHT = 56;

interface TopBarProps extends PropsWithChildren {
  title: string;
  /** True once the hero has scrolled away; until then the buttons float over it. */
  isSolid: boolean;
}

export function TopBar({ title, isSolid, children }: TopBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      style={[
        styles.bar,
        isSolid && styles.solid,
        { paddingTop: top, height: top + TOP_BAR_HEIGHT },
      ]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      <IconButton
        icon={ChevronLeft}
        variant={isSolid ? "muted" : "floating"}
        label={translate("common.back")}
        onPress={router.back}
      />
      {isSolid && (
        <Text
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  solid: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: "auto",
  },
  title: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.sm, marginLeft: "auto" },
}));
