import type { ColorScheme } from "@/theme/themes";

/** The globe is lit like a desk globe, so its surface is the same in both themes. */
export const GLOBE_COLORS = {
  water: "#7FBCCB",
  graticule: "rgba(255, 255, 255, 0.22)",
  land: "#F6F2E9",
  border: "#C6BDAA",
  pinOutline: "#FFFFFF",
};

export const SKY_COLORS: Record<ColorScheme, { center: string; edge: string }> = {
  light: { center: "#DCEDF0", edge: "#F5F6F2" },
  dark: { center: "#132B33", edge: "#070D11" },
};
