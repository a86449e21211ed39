import { router, useSegments } from "expo-router";
import { useCallback } from "react";

import type { Coordinate } from "@/lib/coordinates";
import { useRuntime } from "@/state/useRuntime";

import { filterPins } from "./filterPins";

interface ShowOnMapOptions {
  /** The filter to select; the default is "All". */
  listId?: string | null;
  /** The default is every place that the filter shows. */
  coordinates?: readonly Coordinate[];
}

/** Returns a function that opens the flat map, filtered and fitted to some places. */
export function useShowOnMap(): (options: ShowOnMapOptions) => void {
  const { stores } = useRuntime();
  const isAboveTabs = useSegments()[0] !== "(tabs)";
  return useCallback(
    ({ listId = null, coordinates }) => {
      const fitRequest = {
        coordinates: coordinates ?? filterPins(stores.pins.getState().pins, listId),
      };
      stores.filter.setState({ listId });
      stores.map.setState({ mode: "flat", fitRequest });
      // Within the tabs this would discard the screens of the tab that the user is leaving.
      if (isAboveTabs) router.dismissAll();
      router.navigate("/");
    },
    [stores, isAboveTabs],
  );
}
