import { computeFillOpacities, getFillOpacity, getShadeLevel } from "./shading";

it.each([
  [1, 1, 0.2],
  [2, 2, 0.35],
  [4, 2, 0.35],
  [5, 3, 0.5],
  [9, 3, 0.5],
  [10, 4, 0.65],
  [24, 4, 0.65],
  [25, 5, 0.8],
  [10_000, 5, 0.8],
])("gives a country with %i places level %i and opacity %d", (placeCount, level, opacity) => {
  expect([getShadeLevel(placeCount), getFillOpacity(placeCount)]).toEqual([level, opacity]);
});

it("shades each country by its own count and skips pins without a country", () => {
  const pins = ["FR", "JP", "FR", null].map((countryCode) => ({ countryCode }));

  expect(Object.fromEntries(computeFillOpacities(pins))).toEqual({ FR: 0.35, JP: 0.2 });
});
