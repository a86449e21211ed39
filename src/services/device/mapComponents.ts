import type { MapComponents } from "../MapComponents";
import { GoogleMapView } from "./GoogleMapView";
import { GoogleMarker } from "./GoogleMarker";
import { GooglePolygon } from "./GooglePolygon";

export const mapComponents: MapComponents = {
  MapView: GoogleMapView,
  Marker: GoogleMarker,
  Polygon: GooglePolygon,
};
