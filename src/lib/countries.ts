import countryNames from "../../assets/geo/country-names.json";

const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(Object.entries(countryNames));

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - "A".charCodeAt(0);
const WHITE_FLAG = "\u{1F3F3}\u{FE0F}";

/** Returns the short English name, or `countryCode` itself when it is unknown. */
export function getCountryName(countryCode: string): string {
  return COUNTRY_NAMES.get(countryCode) ?? countryCode;
}

/** Returns the flag emoji, or a white flag when `countryCode` is unknown. */
export function getCountryFlag(countryCode: string): string {
  if (!COUNTRY_NAMES.has(countryCode)) return WHITE_FLAG;
  return String.fromCodePoint(
    ...Array.from(countryCode, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
