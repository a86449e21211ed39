import { useCallback, type ReactElement } from "react";

import type { List } from "@/db/records";
import { ListTile } from "@/features/lists/ListTile";
import { filterPins } from "@/features/map/filterPins";
import { useShowOnMap } from "@/features/map/useShowOnMap";
import { PlaceListHeading } from "@/features/placeList/PlaceListHeading";
import { PlaceListMap } from "@/features/placeList/PlaceListMap";
import { translate } from "@/locales/translate";
import { usePlacesQuery } from "@/state/usePlacesQuery";
import { useRuntime } from "@/state/useRuntime";

/** Describes `list`, or the whole journal without it. */
export function ListPlacesHeader({ list, title }: { list?: List; title: string }): ReactElement {
  const { stores } = useRuntime();
  const showOnMap = useShowOnMap();
  const listId = list?.id ?? null;
  const [{ pins, countryCount }] = usePlacesQuery(
    useCallback(() => {
      const pins = filterPins(stores.pins.getState().pins, listId);
      const countryCodes = new Set(pins.map((pin) => pin.countryCode));
      countryCodes.delete(null);
      return { pins, countryCount: countryCodes.size };
    }, [stores, listId]),
  );

  const places = translate("common.placeCount", { count: pins.length });
  const countries = translate("common.countryCount", { count: countryCount });
  return (
    <>
      <PlaceListHeading
        leading={<ListTile list={list} />}
        title={title}
        subtitle={countryCount > 0 ? translate("lists.summary", { places, countries }) : places}
      />
      <PlaceListMap pins={pins} onShowOnMap={() => showOnMap({ listId })} />
    </>
  );
}
