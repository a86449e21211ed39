import type { Place } from "@/db/records";
import { getCountryName } from "@/lib/countries";
import { translate } from "@/locales/translate";
import type { PinLookup } from "@/state/createPinsStore";

const NAME_WITH_ARTICLE =
  /^(United|Isle|Netherlands|Philippines|Bahamas|Maldives|Gambia|Seychelles|Comoros)|Islands|Republic|Territor/;

/** Returns the announcement of a saved `place`. `pins` holds the whole journal. */
export function describeNewPlace(place: Place, pins: PinLookup): { title: string; detail: string } {
  const otherCountryCodes = new Set<string>();
  for (const { id, countryCode } of pins.values()) {
    if (countryCode !== null && id !== place.id) otherCountryCodes.add(countryCode);
  }

  if (place.countryCode === null || otherCountryCodes.has(place.countryCode)) {
    const isPending = place.geocodeState === "pending";
    return {
      title: translate("placeSheet.saved.place"),
      detail: isPending ? translate("placeSheet.saved.addressPending") : place.title,
    };
  }

  const country = getCountryName(place.countryCode);
  const titleKey = NAME_WITH_ARTICLE.test(country) ? "newCountryWithArticle" : "newCountry";
  return {
    title: translate(`placeSheet.saved.${titleKey}`, { country }),
    detail: translate("placeSheet.saved.countryCount", { count: otherCountryCodes.size + 1 }),
  };
}
