import type { Pin } from "@/db/records";

/** The fewest places that give a country each of the levels 1 to 5. */
const LEVEL_THRESHOLDS = [1, 2, 5, 10, 25];

export function getShadeLevel(placeCount: number): number {
  return LEVEL_THRESHOLDS.filter((threshold) => placeCount >= threshold).length;
}

/** Returns 0.2 + 0.15 × (level − 1), computed in percent to avoid a rounding error. */
export function getFillOpacity(placeCount: number): number {
  return (20 + 15 * (getShadeLevel(placeCount) - 1)) / 100;
}

/** Returns the fill opacity of each country that holds one of `pins`. */
export function computeFillOpacities(
  pins: readonly Pick<Pin, "countryCode">[],
): Map<string, number> {
  const placeCounts: Record<string, number> = {};
  for (const { countryCode } of pins) {
    if (countryCode !== null) placeCounts[countryCode] = (placeCounts[countryCode] ?? 0) + 1;
  }
  return new Map(Object.entries(placeCounts).map(([code, count]) => [code, getFillOpacity(count)]));
}
