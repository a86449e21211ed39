import type { MapStyleElement } from "react-native-maps";

import type { MapComponentProps } from "@/services/MapComponents";

export interface Palette {
  water: string;
  land: string;
  border: string;
  road: string;
  label: string;
}

type StyleProps = Pick<MapComponentProps, "customMapStyle" | "mapType" | "userInterfaceStyle">;

// Approximations of Google's own map types.
const PALETTES = {
  light: {
    water: "#9CD3F0",
    land: "#D8EDD3",
    border: "#A4B3A6",
    road: "#FFFFFF",
    label: "#3C4043",
  },
  dark: { water: "#0E1A2B", land: "#1F3240", border: "#51647A", road: "#33475B", label: "#C3CCD6" },
  hybrid: {
    water: "#0F2F4F",
    land: "#4F6238",
    border: "#93A07C",
    road: "#77835F",
    label: "#FFFFFF",
  },
  terrain: {
    water: "#A9CDE6",
    land: "#CBDDB0",
    border: "#98A283",
    road: "#F4F1E4",
    label: "#414A35",
  },
} satisfies Record<string, Palette>;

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
  mapType,
  userInterfaceStyle,
}: StyleProps): Palette {
  if (mapType === "hybrid" || mapType === "satellite") return PALETTES.hybrid;
  if (mapType === "terrain") return PALETTES.terrain;
  const base = userInterfaceStyle === "dark" ? PALETTES.dark : PALETTES.light;
  return {
    water: findColor(customMapStyle, "water", "geometry") ?? base.water,
    land: findColor(customMapStyle, "all", "geometry") ?? base.land,
    border: findColor(customMapStyle, "administrative", "geometry.stroke") ?? base.border,
    road: findColor(customMapStyle, "road", "geometry.fill") ?? base.road,
    label: findColor(customMapStyle, "all", "labels.text.fill") ?? base.label,
  };
}
