import { Polygon } from "react-native-maps";

import type { MapComponents } from "../MapComponents";
import { GoogleMapView } from "./GoogleMapView";
import { GoogleMarker } from "./GoogleMarker";

export const mapComponents: MapComponents = {
  MapView: GoogleMapView,
  Marker: GoogleMarker,
  Polygon,
};
