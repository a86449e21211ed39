import { type ReactElement, useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";

import type { MapCamera, MapComponentProps } from "../MapComponents";

export function GoogleMapView({
  ref,
  initialCamera,
  onCameraIdle,
  onMapReady,
  ...props
}: MapComponentProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  /** The camera that was last requested or reported. */
  const cameraRef = useRef(initialCamera);

  useImperativeHandle(ref, () => {
    function recordCamera(change: Partial<MapCamera>): void {
      cameraRef.current = { ...cameraRef.current, ...change };
    }
    return {
      setCamera(change) {
        recordCamera(change);
        mapRef.current?.setCamera(change);
      },
      animateCamera(change, options) {
        recordCamera(change);
        mapRef.current?.animateCamera(change, options);
      },
    };
  }, []);

  // Android recreates a map when its screen returns to the front, with the camera that it had when
  // it was covered, and then reports ready again. A move requested in between would be lost.
  function restoreCamera(): void {
    mapRef.current?.setCamera(cameraRef.current);
    onMapReady?.();
  }

  async function reportCamera(): Promise<void> {
    // getCamera rejects before the map is ready and after it has unmounted.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined) return;
    cameraRef.current = { center: camera.center, zoom: camera.zoom };
    onCameraIdle?.(cameraRef.current);
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={Platform.OS === "android" ? props.userInterfaceStyle : undefined}
      {...props}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={{ ...initialCamera, heading: 0, pitch: 0 }}
      onMapReady={restoreCamera}
      onRegionChangeComplete={() => void reportCamera()}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // A point of interest consumes the tap that moves a pin. Only Android can turn that off.
      poiClickEnabled={false}
      onPoiClick={props.onPress}
    />
  );
}
