import type { ReactElement } from "react";

import { WorldMap } from "@/features/map/WorldMap";
import { useSetting } from "@/state/useSetting";
import { useTheme } from "@/theme/useTheme";

type VisitedCountriesMapProps = {
  fillOpacityByCountry: ReadonlyMap<string, number>;
  aspectRatio: number;
};

/** The static world map in the theme's colours and the user's fill colour. */
export function VisitedCountriesMap({
  fillOpacityByCountry,
  aspectRatio,
}: VisitedCountriesMapProps): ReactElement {
  const { colors } = useTheme();
  return (
    <WorldMap
      waterColor={colors.mapWater}
      landColor={colors.mapLand}
      borderColor={colors.mapBorder}
      fillColor={useSetting("countryFillColor")}
      fillOpacityByCountry={fillOpacityByCountry}
      style={{ aspectRatio }}
    />
  );
}
