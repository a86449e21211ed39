import type { ReactElement } from "react";
import { Polygon } from "react-native-maps";

import type { PolygonComponentProps } from "../MapComponents";

/**
 * Remounts when its colours change. Android caches a polygon's first options, and reapplies them
 * whenever the map's screen returns to the front.
 */
export function GooglePolygon(props: PolygonComponentProps): ReactElement {
  return <Polygon key={`${props.fillColor} ${props.strokeColor}`} {...props} />;
}
