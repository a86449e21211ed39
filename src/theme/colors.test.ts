import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { LIST_COLORS, NO_LIST_COLOR, withOpacity } from "./palette";

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...["text", "textSecondary", "textMuted", "accent", "danger"].flatMap((foreground) =>
    ["background", "surface", "surfaceMuted"].map((background) => [foreground, background]),
  ),
  ["text", "accentSoft"],
  ["textSecondary", "accentSoft"],
  ["accent", "accentSoft"],
  ["onAccent", "accent"],
  ["onDanger", "danger"],
  ["danger", "dangerSoft"],
  ["warningText", "warningSurface"],
  ["inverseText", "inverseSurface"],
  ["inverseTextMuted", "inverseSurface"],
  ["inverseAccent", "inverseSurface"],
  ["onBrand", "brand"],
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)("gives %s on %s a contrast of at least 4.5", (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it("gives a control's outline a contrast of at least 3", () => {
    expect(getContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each([...LIST_COLORS.map(({ hex }) => hex), NO_LIST_COLOR])(
  "gives an icon on the list colour %s a contrast of at least 3",
  (hex) => {
    expect(getContrast(LIGHT_COLORS.onSwatch, hex)).toBeGreaterThanOrEqual(3);
  },
);

it("converts a hex colour and an alpha to rgba", () => {
  expect(withOpacity("#2C8A57", 0.5)).toBe("rgba(44, 138, 87, 0.5)");
});
