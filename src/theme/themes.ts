import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";
import { RADII, SPACING } from "./tokens";

export type ColorScheme = "light" | "dark";

export type Theme = {
  isDark: boolean;
  colors: Colors;
  spacing: typeof SPACING;
  radii: typeof RADII;
  /** `boxShadow` values: `floating` for controls over a map, `raised` for sheets and dialogs. */
  shadows: { floating: string; raised: string };
};

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    isDark: false,
    colors: LIGHT_COLORS,
    spacing: SPACING,
    radii: RADII,
    shadows: {
      floating: "0 1px 2px rgba(28, 27, 25, 0.1), 0 2px 8px rgba(28, 27, 25, 0.12)",
      raised: "0 2px 6px rgba(28, 27, 25, 0.08), 0 6px 24px rgba(28, 27, 25, 0.18)",
    },
  },
  dark: {
    isDark: true,
    colors: DARK_COLORS,
    spacing: SPACING,
    radii: RADII,
    shadows: {
      floating: "0 0 0 1px rgba(255, 255, 255, 0.07), 0 2px 8px rgba(0, 0, 0, 0.45)",
      raised: "0 0 0 1px rgba(255, 255, 255, 0.07), 0 6px 24px rgba(0, 0, 0, 0.55)",
    },
  },
};
