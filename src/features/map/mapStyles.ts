import type { MapStyleElement, MapType } from "react-native-maps";

import type { Settings } from "@/state/settingsSchema";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";
import type { ColorScheme } from "@/theme/themes";

export type MapStyleName = Settings["mapStyle"];

export interface MapColors {
  water: string;
  land: string;
  border: string;
}

interface MapStyleVariant {
  mapType: MapType;
  /** Empty rather than absent: Android keeps the previous style when it receives none. */
  customMapStyle: MapStyleElement[];
  /** For previews of the style. */
  colors: MapColors;
  /** Whether light text, such as the status bar's, is needed over the map. */
  isDark: boolean;
}

export type MapStyle = Record<ColorScheme, MapStyleVariant> & { isPremium: boolean };

type InkColors = MapColors & { road: string; label: string };

function createInkedVariant(colors: InkColors, isDark = false): MapStyleVariant {
  const { water, land, border, road, label } = colors;
  const hidden = [{ visibility: "off" }];
  const customMapStyle = [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: hidden },
    { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: border }] },
    { featureType: "administrative.land_parcel", stylers: hidden },
    {
      featureType: "landscape.man_made",
      elementType: "geometry.stroke",
      stylers: [{ color: border }],
    },
    { featureType: "poi.business", stylers: hidden },
    { featureType: "poi.medical", stylers: hidden },
    { featureType: "poi.school", stylers: hidden },
    { featureType: "road", elementType: "geometry.fill", stylers: [{ color: road }] },
    { featureType: "road", elementType: "geometry.stroke", stylers: [{ color: border }] },
    { featureType: "transit", stylers: hidden },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
  return { mapType: "standard", customMapStyle, colors, isDark };
}

function getPaperColors(colors: Colors, road: string): InkColors {
  const { mapWater: water, mapLand: land, mapBorder: border, textMuted: label } = colors;
  return { water, land, border, road, label };
}

function createGoogleVariant(mapType: MapType, colors: MapColors, isDark = false): MapStyleVariant {
  return { mapType, customMapStyle: [], colors, isDark };
}

const SATELLITE = createGoogleVariant(
  "hybrid",
  { water: "#0F2F4F", land: "#4F6238", border: "#93A07C" },
  true,
);

/** In the order of the picker in Settings. */
export const MAP_STYLES: Record<MapStyleName, MapStyle> = {
  paper: {
    isPremium: false,
    light: createInkedVariant(getPaperColors(LIGHT_COLORS, "#FFFFFF")),
    dark: createInkedVariant(getPaperColors(DARK_COLORS, "#30393D"), true),
  },
  standard: {
    isPremium: false,
    light: createGoogleVariant("standard", {
      water: "#9CD3F0",
      land: "#D8EDD3",
      border: "#A4B3A6",
    }),
    dark: createGoogleVariant(
      "standard",
      { water: "#0E1A2B", land: "#1F3240", border: "#51647A" },
      true,
    ),
  },
  satellite: { isPremium: true, light: SATELLITE, dark: SATELLITE },
  terrain: {
    isPremium: true,
    light: createGoogleVariant("terrain", { water: "#A9CDE6", land: "#CBDDB0", border: "#98A283" }),
    dark: createGoogleVariant(
      "terrain",
      { water: "#12222E", land: "#2B3A2C", border: "#586A55" },
      true,
    ),
  },
  antique: {
    isPremium: true,
    light: createInkedVariant({
      water: "#C9C4A4",
      land: "#EBDAB0",
      border: "#A98F5F",
      road: "#F6EBCD",
      label: "#5E4724",
    }),
    dark: createInkedVariant(
      { water: "#1A1812", land: "#3A3020", border: "#6E5C3B", road: "#483C28", label: "#CDB98F" },
      true,
    ),
  },
};
