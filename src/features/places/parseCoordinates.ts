import type { Coordinate } from "@/lib/coordinates";

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
// Groups: hemisphere, sign, degrees, minutes, seconds, hemisphere.
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW]?) ?([+-]?)${NUMBER}(?: ?[°º](?: ?${NUMBER}['′’](?: ?${NUMBER}["″”])?)?)? ?([NSEW]?)$`,
);
const HEMISPHERES = { latitude: ["", "N", "S"], longitude: ["", "E", "W"] };

/**
 * Reads one angle, such as `48.8566`, `48,8566`, `−9.42`, `9.42° W` or `48°51'24"N`.
 * Returns null when `text` is no angle on `axis`. The range is not checked.
 */
export function parseDegrees(text: string, axis: keyof Coordinate): number | null {
  const match = ANGLE_PATTERN.exec(normalizeText(text));
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = `${prefix}${suffix}`;
  if (!HEMISPHERES[axis].includes(hemisphere)) return null;
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return null;

  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign === "-" || hemisphere === "S" || hemisphere === "W" ? -angle : angle;
}

/** Reads a latitude and a longitude from one text. Returns null for one angle or an ambiguous text. */
export function parseCoordinatePair(text: string): Coordinate | null {
  const pairText = normalizeText(text.replace(/[()]/g, ""));
  if (ANGLE_PATTERN.test(pairText)) return null;

  // A comma separates the angles or marks their decimals, so every separator is a candidate.
  const readings = Array.from(pairText.matchAll(/[,; ]+/g)).flatMap(({ 0: separator, index }) => {
    const first = pairText.slice(0, index);
    const second = pairText.slice(index + separator.length);
    return parseAngles(first, second) ?? parseAngles(second, first) ?? [];
  });
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

function parseAngles(latitudeText: string, longitudeText: string): Coordinate | null {
  const latitude = parseDegrees(latitudeText, "latitude");
  const longitude = parseDegrees(longitudeText, "longitude");
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

function normalizeText(text: string): string {
  return text.replace(/[−–—]/g, "-").replace(/\s+/g, " ").trim().toUpperCase();
}

function parseDecimal(text = "0"): number {
  return Number(text.replace(",", "."));
}
