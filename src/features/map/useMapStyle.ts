import { useSetting } from "@/state/useSetting";
import type { ColorScheme } from "@/theme/themes";
import { useTheme } from "@/theme/useTheme";

import { MAP_STYLES, type MapStyle, type MapStyleName } from "./mapStyles";

/** Returns the chosen style, or Paper while the chosen one needs a Premium that has lapsed. */
export function useMapStyleName(): MapStyleName {
  const name = useSetting("mapStyle");
  const isPremiumActive = useSetting("premiumActive");
  return MAP_STYLES[name].isPremium && !isPremiumActive ? "paper" : name;
}

export function useMapStyle(): MapStyle[ColorScheme] {
  return MAP_STYLES[useMapStyleName()][useTheme().isDark ? "dark" : "light"];
}
