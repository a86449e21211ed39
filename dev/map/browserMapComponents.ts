import type { MapComponents } from "@/services/MapComponents";

import { BrowserMapView } from "./BrowserMapView";
import { BrowserMarker } from "./BrowserMarker";
import { BrowserPolygon } from "./BrowserPolygon";

/** Leaflet over bundled land, borders and city names. It requests no tiles. */
export const browserMapComponents: MapComponents = {
  MapView: BrowserMapView,
  Marker: BrowserMarker,
  Polygon: BrowserPolygon,
};
