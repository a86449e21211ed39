import type { MapStyleElement, MapType } from "react-native-maps";

import { MAP_STYLES, type MapStyle } from "@/features/map/mapStyles";
import type { MapComponentProps } from "@/services/MapComponents";
import { withOpacity } from "@/theme/palette";

export interface Palette {
  water: string;
  land: string;
  border: string;
  road: string;
  label: string;
}

type StyleProps = Pick<MapComponentProps, "customMapStyle" | "mapType" | "userInterfaceStyle">;

const GOOGLE_STYLES: Partial<Record<MapType, MapStyle>> = {
  hybrid: MAP_STYLES.satellite,
  terrain: MAP_STYLES.terrain,
};

function findColor(
  style: MapStyleElement[],
  featureType: string,
  elementType: string,
): string | undefined {
  const stylers: { color?: string }[] | undefined = style.findLast(
    (rule) => (rule.featureType ?? "all") === featureType && rule.elementType === elementType,
  )?.stylers;
  return stylers?.find(({ color }) => color)?.color;
}

/** Reads the colours that the stand-in can draw from a Google map type and style. */
export function getPalette({
  customMapStyle = [],
  mapType = "standard",
  userInterfaceStyle,
}: StyleProps): Palette {
  const scheme = userInterfaceStyle === "dark" ? "dark" : "light";
  const { colors, isDark } = (GOOGLE_STYLES[mapType] ?? MAP_STYLES.standard)[scheme];
  const base = isDark
    ? { ...colors, road: withOpacity(colors.border, 0.4), label: "#E4E8EC" }
    : { ...colors, road: "#FFFFFF", label: "#3C4043" };
  return {
    water: findColor(customMapStyle, "water", "geometry") ?? base.water,
    land: findColor(customMapStyle, "all", "geometry") ?? base.land,
    border: findColor(customMapStyle, "administrative", "geometry.stroke") ?? base.border,
    road: findColor(customMapStyle, "road", "geometry.fill") ?? base.road,
    label: findColor(customMapStyle, "all", "labels.text.fill") ?? base.label,
  };
}
