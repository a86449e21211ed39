import { type ReactElement, useImperativeHandle, useRef } from "react";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";

import type { MapComponentProps, MapHandle } from "../MapComponents";

export function GoogleMapView({ ref, ...props }: MapComponentProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle<MapHandle | null, MapHandle | null>(ref, () => mapRef.current, []);

  return (
    <MapView
      {...props}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // A point of interest would otherwise consume the tap that moves a pin.
      poiClickEnabled={false}
      // Callers include the safe area in `mapPadding`, which iOS would add a second time.
      paddingAdjustmentBehavior="never"
    />
  );
}
