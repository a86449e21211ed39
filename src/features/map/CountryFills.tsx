import { memo, type ReactNode, useMemo } from "react";

import type { Pin } from "@/db/records";
import { useRuntime } from "@/state/useRuntime";
import { useSetting } from "@/state/useSetting";
import { withOpacity } from "@/theme/palette";

import type { CountryPolygon } from "./countryShapes";
import { computeFillOpacities } from "./shading";
import { useCountryShapes } from "./useCountryShapes";

interface CountryFillsProps {
  pins: readonly Pin[];
  zoom: number;
}

interface CountryFillProps {
  countryCode: string;
  polygons: CountryPolygon[] | undefined;
  color: string;
  opacity: number;
}

/** Closer than this, fills would cover the streets and show their coarse borders. */
const MAX_FILL_ZOOM = 8;
const STROKE_OPACITY = 0.7;

const CountryFill = memo(function CountryFill({
  countryCode,
  polygons = [],
  color,
  opacity,
}: CountryFillProps) {
  const { Polygon } = useRuntime().services.map;
  return polygons.map(({ coordinates, holes }, index) => (
    <Polygon
      key={index}
      testID={`country-fill-${countryCode}`}
      coordinates={coordinates}
      holes={holes}
      fillColor={withOpacity(color, opacity)}
      strokeColor={withOpacity(color, STROKE_OPACITY)}
      strokeWidth={1}
    />
  ));
});

/** Fills each country that holds one of `pins`. */
export function CountryFills({ pins, zoom }: CountryFillsProps): ReactNode {
  const shapes = useCountryShapes();
  const color = useSetting("countryFillColor");
  const opacities = useMemo(() => computeFillOpacities(pins), [pins]);
  if (!shapes || zoom > MAX_FILL_ZOOM) return null;

  // The order must be stable: on iOS, a polygon that moves among its siblings loses its path.
  const fills = [...opacities].sort(([first], [second]) => (first < second ? -1 : 1));
  return fills.map(([countryCode, opacity]) => (
    <CountryFill
      key={countryCode}
      countryCode={countryCode}
      polygons={shapes.get(countryCode)}
      color={color}
      opacity={opacity}
    />
  ));
}
