import { Marker, Polygon } from "react-native-maps";

import type { MapComponents } from "../MapComponents";
import { GoogleMapView } from "./GoogleMapView";

export const mapComponents: MapComponents = { MapView: GoogleMapView, Marker, Polygon };
