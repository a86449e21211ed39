import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import type { Camera } from "react-native-maps";

import type {
  MapComponentProps,
  MapComponents,
  MarkerComponentProps,
  PolygonComponentProps,
} from "@/services/MapComponents";

const DEFAULT_CAMERA: Camera = {
  center: { latitude: 0, longitude: 0 },
  zoom: 2,
  heading: 0,
  pitch: 0,
};

/** Called on every render, with the props, so that tests can count renders. */
export const recordMarkerRender = jest.fn();
export const recordPolygonRender = jest.fn();

/** Exposes its props, its `camera` and an `onCameraMove` event that stands for a gesture. */
function FakeMapView({ ref, initialCamera, testID = "map", ...props }: MapComponentProps) {
  const [camera, setCamera] = useState(initialCamera ?? DEFAULT_CAMERA);
  const cameraRef = useRef(camera);

  function moveCamera(change: Partial<Camera>) {
    cameraRef.current = { ...cameraRef.current, ...change };
    setCamera(cameraRef.current);
  }

  useImperativeHandle(ref, () => ({
    animateCamera: moveCamera,
    setCamera: moveCamera,
    getCamera: async () => cameraRef.current,
  }));

  const emitReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => emitReady(), []);

  const [cameraAtMount] = useState(camera);
  const emitIdle = useEffectEvent(() => props.onRegionChangeComplete?.());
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
