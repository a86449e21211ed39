import type { ComponentType, ReactNode, Ref } from "react";
import type NativeMapView from "react-native-maps";
import type { MapMarkerProps, MapPolygonProps, MapViewProps } from "react-native-maps";

/**
 * Cameras only: react-native-maps' regions do not round-trip, and on Android their
 * `longitudeDelta` is negative across the antimeridian.
 */
export type MapHandle = Pick<NativeMapView, "animateCamera" | "getCamera" | "setCamera">;

export type MapComponentProps = Pick<
  MapViewProps,
  | "customMapStyle"
  | "initialCamera"
  | "mapPadding"
  | "mapType"
  | "onLongPress"
  | "onMapReady"
  | "onPress"
  | "scrollEnabled"
  | "style"
  | "testID"
  | "userInterfaceStyle"
  | "zoomEnabled"
> & {
  ref?: Ref<MapHandle>;
  /** Called when the camera comes to rest; `getCamera` then returns its position. */
  onRegionChangeComplete?: () => void;
  children?: ReactNode;
};

export type MarkerComponentProps = Pick<
  MapMarkerProps,
  | "accessibilityLabel"
  | "anchor"
  | "children"
  | "coordinate"
  | "draggable"
  | "onDragEnd"
  | "onPress"
  | "testID"
  | "tracksViewChanges"
  | "zIndex"
>;

export type PolygonComponentProps = Pick<
  MapPolygonProps,
  "coordinates" | "fillColor" | "holes" | "strokeColor" | "strokeWidth" | "testID"
>;

/** The part of react-native-maps that the app uses. The map is always flat and north-up. */
export interface MapComponents {
  MapView: ComponentType<MapComponentProps>;
  Marker: ComponentType<MarkerComponentProps>;
  Polygon: ComponentType<PolygonComponentProps>;
}
