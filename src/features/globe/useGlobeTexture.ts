import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useMemo, useState } from "react";

import type { Pin } from "@/db/records";
import { findFirstList } from "@/features/lists/useListAppearance";
import { computeFillOpacities } from "@/features/map/shading";
import { useCountryShapes } from "@/features/map/useCountryShapes";
import { useLists } from "@/state/useLists";
import { useSetting } from "@/state/useSetting";
import { NO_LIST_COLOR } from "@/theme/palette";

import { buildCountryPath, drawGlobeTexture } from "./drawGlobeTexture";
import { selectGlobePins } from "./selectGlobePins";

/** Debounces a burst of changes, such as an import. */
const REDRAW_DELAY_MS = 50;

/** Returns the globe's surface once it is drawn. It is not redrawn while `isActive` is false. */
export function useGlobeTexture(pins: readonly Pin[], isActive: boolean): SkImage | undefined {
  const shapes = useCountryShapes();
  const fillColor = useSetting("countryFillColor");
  const { listsById } = useLists();
  // Left to the garbage collector: the UI thread can still draw a texture that React has replaced.
  const [texture, setTexture] = useState<SkImage>();

  const countryPaths = useMemo(
    () => shapes && new Map(Array.from(shapes, ([code, shape]) => [code, buildCountryPath(shape)])),
    [shapes],
  );

  useEffect(() => {
    if (!countryPaths || !isActive) return;
    const timer = setTimeout(() => {
      const dots = selectGlobePins(pins).map(({ latitude, longitude, listIds }) => ({
        latitude,
        longitude,
        color: findFirstList(listIds, listsById)?.color ?? NO_LIST_COLOR,
      }));
      const fillOpacities = computeFillOpacities(pins);
      setTexture(drawGlobeTexture({ countryPaths, fillColor, fillOpacities, dots }));
    }, REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [countryPaths, isActive, pins, listsById, fillColor]);

  return texture;
}
