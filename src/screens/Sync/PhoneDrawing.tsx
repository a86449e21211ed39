import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { WorldMap, type WorldMapMarker } from "@/features/map/WorldMap";
import { useSetting } from "@/state/useSetting";
import { createStyles } from "@/theme/createStyles";
import { PALETTE } from "@/theme/palette";
import { useTheme } from "@/theme/useTheme";

const WESTERN_EUROPE = { west: -11, south: 33, east: 14, north: 60 };
const FILL_OPACITIES = new Map([
  ["FR", 0.8],
  ["ES", 0.5],
  ["PT", 0.35],
  ["GB", 0.35],
]);
const MARKERS: WorldMapMarker[] = [
  { color: PALETTE.purple, latitude: 46.5, longitude: 2.5 },
  { color: PALETTE.red, latitude: 38.5, longitude: -3.7 },
  { color: PALETTE.green, latitude: 53.5, longitude: -2.5 },
].map(({ color, ...coordinate }) => ({ id: color, coordinate, content: <Dot color={color} /> }));

interface PhoneDrawingProps {
  hasJournal: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhoneDrawing({ hasJournal, style }: PhoneDrawingProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fillColor = useSetting("countryFillColor");

  return (
    <View style={[styles.phone, style]}>
      <WorldMap
        bounds={WESTERN_EUROPE}
        waterColor={colors.mapWater}
        landColor={colors.mapLand}
        borderColor={colors.mapBorder}
        fillColor={fillColor}
        fillOpacityByCountry={hasJournal ? FILL_OPACITIES : undefined}
        markers={hasJournal ? MARKERS : undefined}
        style={styles.map}
      />
      <View style={styles.camera} />
    </View>
  );
}

function Dot({ color }: { color: string }): ReactElement {
  return <View style={[useStyles().dot, { backgroundColor: color }]} />;
}

const useStyles = createStyles(({ colors, radii, isDark }) => {
  const frameColor = isDark ? colors.borderStrong : colors.text;
  return {
    phone: { width: 68, height: 128, padding: 3, borderRadius: 15, backgroundColor: frameColor },
    map: { flex: 1, borderRadius: 12 },
    camera: {
      position: "absolute",
      top: 7,
      left: 25,
      width: 18,
      height: 5,
      borderRadius: radii.pill,
      backgroundColor: frameColor,
    },
    dot: {
      width: 10,
      height: 10,
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.onSwatch,
    },
  };
});
