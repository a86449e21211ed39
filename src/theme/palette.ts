export const PALETTE = {
  orange: "#E8902C",
  red: "#D6452F",
  pink: "#D1477F",
  purple: "#9550C8",
  indigo: "#5B5FD0",
  blue: "#2470CC",
  teal: "#12857F",
  green: "#2C8A57",
  ochre: "#A8730A",
  charcoal: "#57524A",
};

/** `name` is the key of the colour's spoken name under `colors` in the locale. */
export type Swatch = { name: keyof typeof PALETTE; hex: string };

function toSwatches(names: Swatch["name"][]): readonly Swatch[] {
  return names.map((name) => ({ name, hex: PALETTE[name] }));
}

export const LIST_COLORS = toSwatches([
  "purple",
  "green",
  "blue",
  "red",
  "ochre",
  "pink",
  "teal",
  "indigo",
]);

export const FILL_COLORS = toSwatches([
  "orange",
  "red",
  "pink",
  "purple",
  "blue",
  "teal",
  "green",
  "charcoal",
]);

export const DEFAULT_FILL_COLOR = PALETTE.orange;

export const NO_LIST_COLOR = "#858079";

/** Converts `hex` (#RRGGBB) and `alpha` (0 to 1) to an `rgba()` colour. */
export function withOpacity(hex: string, alpha: number): string {
  const [red, green, blue] = [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
  return `rgba(${red}, ${green}, ${blue}, ${alpha})`;
}
