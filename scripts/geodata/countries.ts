import { borders } from "@rapideditor/country-coder";

import { type Area, type CountryCollection, runMapshaper } from "./geometry";

type Region = (typeof borders.features)[number]["properties"];

/** Regions that the source leaves without a code or assigns by control, keyed by Wikidata id. */
const COUNTRY_CODE_OVERRIDES: Record<string, string> = {
  Q7835: "UA", // Crimea
  Q23681: "CY", // Northern Cyprus
  Q620634: "SD", // Bir Tawil is unclaimed; without a code it would be drawn as water.
};

const SHORT_NAMES: Record<string, string> = {
  BS: "Bahamas",
  CC: "Cocos Islands",
  CD: "DR Congo",
  CG: "Congo",
  CN: "China",
  CY: "Cyprus",
  DK: "Denmark",
  FM: "Micronesia",
  GG: "Guernsey",
  GM: "Gambia",
  GS: "South Georgia",
  HM: "Heard and McDonald Islands",
  IE: "Ireland",
  JE: "Jersey",
  NL: "Netherlands",
  SH: "Saint Helena",
  ST: "São Tomé and Príncipe",
  TL: "Timor-Leste",
  TR: "Türkiye",
  UM: "U.S. Outlying Islands",
  US: "United States",
  VI: "U.S. Virgin Islands",
};

/** The 249 assigned ISO 3166-1 codes and XK, without reserved codes such as IC and EU. */
export function buildCountryNames(): Record<string, string> {
  const entries = borders.features.flatMap(({ properties: { iso1A2, isoStatus, nameEn } }) =>
    iso1A2 && isoStatus !== "excRes" ? [[iso1A2, SHORT_NAMES[iso1A2] ?? nameEn] as const] : [],
  );
  return Object.fromEntries(entries.sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** Prefers a territory to its sovereign: Saba is BQ, not NL. */
function resolveCountryCode(region: Region, countryNames: Record<string, string>): string {
  const countryCode = [
    COUNTRY_CODE_OVERRIDES[region.wikidata],
    region.iso1A2,
    ...(region.groups ?? []).filter((group) => group !== region.country),
    region.country,
  ].find((code) => code !== undefined && code in countryNames);
  if (!countryCode) throw new Error(`Region ${region.nameEn} has no country code`);
  return countryCode;
}

/** One feature per country, coastal waters included. An overlap goes to the smaller region. */
export function buildLookupPolygons(): Promise<CountryCollection> {
  const countryNames = buildCountryNames();
  const regions: CountryCollection = {
    type: "FeatureCollection",
    features: borders.features
      .filter(({ geometry }) => geometry)
      .map(({ geometry, properties }) => ({
        type: "Feature",
        geometry: geometry as Area,
        properties: { countryCode: resolveCountryCode(properties, countryNames) },
      })),
  };
  return runMapshaper(
    { regions },
    ["-clean overlap-rule=min-area gap-fill-area=0", "-dissolve countryCode", "-sort countryCode"],
    0.00001,
  );
}
