import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { View } from "react-native";

import type {
  MapCamera,
  MapComponentProps,
  MapComponents,
  MarkerComponentProps,
  PolygonComponentProps,
} from "@/services/MapComponents";

/** Called on every render, with the props, so that tests can count renders. */
export const recordMarkerRender = jest.fn();
export const recordPolygonRender = jest.fn();

/** Exposes its props, its `camera` and an `onCameraMove` event that simulates a gesture. */
function FakeMapView({ ref, initialCamera, testID = "map", ...props }: MapComponentProps) {
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(change: Partial<MapCamera>) {
    setCamera((current) => ({ ...current, ...change }));
  }

  useImperativeHandle(ref, () => ({ animateCamera: moveCamera, setCamera: moveCamera }));

  const emitReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => emitReady(), []);

  const [cameraAtMount] = useState(camera);
  const emitIdle = useEffectEvent(() => props.onCameraIdle?.(camera));
  useEffect(() => {
    if (camera !== cameraAtMount) emitIdle();
  }, [camera, cameraAtMount]);

  const hostProps: object = { ...props, camera, onCameraMove: moveCamera };
  return <View testID={testID} {...hostProps} />;
}

function FakeMarker({ testID = "marker", ...props }: MarkerComponentProps) {
  recordMarkerRender(props);
  const hostProps: object = props;
  return <View accessible accessibilityRole="button" testID={testID} {...hostProps} />;
}

function FakePolygon({ testID = "polygon", ...props }: PolygonComponentProps) {
  recordPolygonRender(props);
  const hostProps: object = props;
  return <View testID={testID} {...hostProps} />;
}

export const fakeMapComponents: MapComponents = {
  MapView: FakeMapView,
  Marker: FakeMarker,
  Polygon: FakePolygon,
};
