import type { BottomTabBarProps } from "expo-router/js-tabs";
import Chart from "lucide-react-native/icons/chart-no-axes-column";
import Layers from "lucide-react-native/icons/layers";
import MapIcon from "lucide-react-native/icons/map";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

export const TABS = [
  { routeName: "index", labelKey: "shell.tabs.map", Icon: MapIcon },
  { routeName: "lists", labelKey: "shell.tabs.lists", Icon: Layers },
  { routeName: "stats", labelKey: "shell.tabs.stats", Icon: Chart },
  { routeName: "settings", labelKey: "shell.tabs.settings", Icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function selectTab(routeName: string): void {
    // A tab's stack listens for this event, and returns to its first screen on a second press.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (target !== state.routes[state.index]?.key) navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, Icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "textMuted";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon size={24} color={colors[color]} strokeWidth={isSelected ? 2.2 : 1.8} />
            <Text
              variant="micro"
              color={color}
              weight={isSelected ? "semibold" : "medium"}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {translate(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
