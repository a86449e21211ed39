import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { getListIcon } from "@/features/lists/getListIcon";
import { PinShape } from "@/features/map/PinShape";
import { WorldMap } from "@/features/map/WorldMap";
import { translate } from "@/locales/translate";
import { PALETTE, withOpacity } from "@/theme/palette";
import { RADII, SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

const BOUNDS = { west: -110, south: -48, east: 165, north: 79 };

const FILL_OPACITIES = new Map(
  Object.entries({
    US: 0.65,
    FR: 0.8,
    ES: 0.65,
    IT: 0.65,
    JP: 0.8,
    BR: 0.35,
    IN: 0.5,
    NO: 0.5,
    TZ: 0.5,
    AU: 0.35,
  }),
);

const MARKERS = [
  { id: BUILT_IN_LIST_IDS.restaurants, color: PALETTE.red, latitude: 44, longitude: 3 },
  { id: BUILT_IN_LIST_IDS.travel, color: PALETTE.blue, latitude: -12, longitude: -48 },
  { id: BUILT_IN_LIST_IDS.nature, color: PALETTE.green, latitude: -5, longitude: 36 },
  { id: BUILT_IN_LIST_IDS.memories, color: PALETTE.purple, latitude: 36, longitude: 138 },
].map(({ id, color, ...coordinate }) => ({
  id,
  coordinate,
  content: <PinShape color={color} icon={getListIcon(id)} hasOwnIcon />,
}));

// The picture takes the height that the panel leaves free.
const PANEL_HEIGHT = 620;
const MIN_HEIGHT_BELOW_STATUS_BAR = 60;

export const PaywallHero = memo(function PaywallHero({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const freeHeight = useWindowDimensions().height - PANEL_HEIGHT;
  const minHeight = insets.top + MIN_HEIGHT_BELOW_STATUS_BAR;
  const hasRoomForPins = freeHeight > minHeight + MIN_HEIGHT_BELOW_STATUS_BAR;

  return (
    <View style={{ height: Math.max(minHeight, freeHeight) + RADII.sheet }}>
      {isFocused && <StatusBar style="light" />}
      <WorldMap
        bounds={BOUNDS}
        waterColor={colors.brand}
        landColor={withOpacity(colors.onBrand, 0.15)}
        borderColor={withOpacity(colors.onBrand, 0.12)}
        fillColor={PALETTE.orange}
        fillOpacityByCountry={FILL_OPACITIES}
        markers={hasRoomForPins ? MARKERS : []}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        variant="floating"
        icon={X}
        label={translate("common.close")}
        onPress={onClose}
        style={[styles.close, { top: insets.top + SPACING.xs }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({ close: { position: "absolute", left: SPACING.lg } });
