import { useCallback, type ReactElement } from "react";

import type { Database } from "@/db/Database";
import { readJournalStats } from "@/db/readJournalStats";
import { filterPins } from "@/features/map/filterPins";
import { useShowOnMap } from "@/features/map/useShowOnMap";
import { PlaceListHeading } from "@/features/placeList/PlaceListHeading";
import { PlaceListMap } from "@/features/placeList/PlaceListMap";
import { CountryFlag } from "@/features/stats/CountryFlag";
import { getCountryName } from "@/lib/countries";
import { translate } from "@/locales/translate";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { useRuntime } from "@/state/useRuntime";

export function CountryPlacesHeader({ countryCode }: { countryCode: string }): ReactElement | null {
  const { stores } = useRuntime();
  const showOnMap = useShowOnMap();
  const [{ pins, stat }] = usePlacesQuery(
    useCallback(
      (database: Database) => ({
        pins: filterPins(stores.pins.getState().pins, null).filter(
          (pin) => pin.countryCode === countryCode,
        ),
        stat: readJournalStats(database).countries.find(
          (country) => country.countryCode === countryCode,
        ),
      }),
      [stores, countryCode],
    ),
  );
  if (!stat) return null;

  const places = translate("common.placeCount", { count: stat.placeCount });
  const cities = translate("common.cityCount", { count: stat.cityCount });
  return (
    <>
      <PlaceListHeading
        leading={<CountryFlag countryCode={countryCode} size={36} />}
        title={getCountryName(countryCode)}
        subtitle={
          stat.cityCount > 0 ? translate("stats.country.summary", { places, cities }) : places
        }
      />
      <PlaceListMap pins={pins} onShowOnMap={() => showOnMap({ coordinates: pins })} />
    </>
  );
}
