import type { ComponentType, ReactNode, Ref } from "react";
import type { MapMarkerProps, MapPolygonProps, MapViewProps } from "react-native-maps";

import type { Coordinate } from "@/lib/coordinates";

export interface MapCamera {
  /** The coordinate at the centre of the map's padded area. */
  center: Coordinate;
  zoom: number;
}

/**
 * Cameras only: react-native-maps' regions do not round-trip, and on Android their
 * `longitudeDelta` is negative across the antimeridian. Call these after `onMapReady`.
 */
export interface MapHandle {
  setCamera(change: Partial<MapCamera>): void;
  /** iOS ignores `duration`, which is in milliseconds. */
  animateCamera(change: Partial<MapCamera>, options: { duration: number }): void;
}

export type MapComponentProps = Pick<
  MapViewProps,
  | "customMapStyle"
  | "mapPadding"
  | "mapType"
  | "onLongPress"
  | "onMapReady"
  | "scrollEnabled"
  | "style"
  | "testID"
  | "userInterfaceStyle"
  | "zoomEnabled"
> & {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  onCameraIdle?: (camera: MapCamera) => void;
  onPress?: (event: { nativeEvent: { coordinate: Coordinate } }) => void;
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
