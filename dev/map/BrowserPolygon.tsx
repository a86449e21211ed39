import { type ReactElement, useLayoutEffect, useMemo } from "react";

import type { PolygonComponentProps } from "@/services/MapComponents";

import { useBrowserMap } from "./createBrowserMap";
import { createShape } from "./shapes";

export function BrowserPolygon({
  coordinates,
  holes,
  fillColor = "transparent",
  strokeColor = "black",
  strokeWidth = 1,
  testID,
}: PolygonComponentProps): ReactElement {
  const { painter } = useBrowserMap();
  const shape = useMemo(() => createShape(coordinates, holes), [coordinates, holes]);

  useLayoutEffect(
    () => painter.addOverlay({ shape, fillColor, strokeColor, strokeWidth }),
    [painter, shape, fillColor, strokeColor, strokeWidth],
  );

  // The canvas has no elements, so browser tests read the fill from this one.
  return <span hidden data-testid={testID} data-fill-color={fillColor} />;
}
