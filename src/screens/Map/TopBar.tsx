import Globe from "lucide-react-native/icons/globe";
import MapIcon from "lucide-react-native/icons/map";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { translate } from "@/locales/translate";
import { useIsOnline } from "@/state/useIsOnline";
import { useRuntime } from "@/state/useRuntime";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";

import { FilterChips } from "./FilterChips";

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export function TopBar(): ReactElement {
  const { stores } = useRuntime();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFlat = useStore(stores.map, ({ mode }) => mode === "flat");

  return (
    <View style={[styles.bar, { top: insets.top }]}>
      <View style={styles.row}>
        <FilterChips />
        <IconButton
          variant="floating"
          icon={isFlat ? Globe : MapIcon}
          label={translate(isFlat ? "map.showGlobe" : "map.showFlatMap")}
          onPress={() => stores.map.setState({ mode: isFlat ? "globe" : "flat" })}
          style={styles.toggle}
        />
      </View>
      {isFlat && !isOnline && (
        <View style={styles.banner}>
          <Banner isFloating tone="warning" icon={WifiOff} message={translate("map.offline")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "center", pointerEvents: "box-none" },
  // The chips end under the toggle's centre, which hides the edge where they are clipped.
  toggle: { marginLeft: -MIN_TOUCH_SIZE / 2, marginRight: SPACING.lg },
  banner: { paddingHorizontal: SPACING.lg, pointerEvents: "none" },
});
