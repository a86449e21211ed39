import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Pin } from "@/db/records";
import { clusterPins, type PinGroup } from "@/features/map/clusterPins";
import { CountryFills } from "@/features/map/CountryFills";
import { findClusterCamera } from "@/features/map/findClusterCamera";
import { JournalMap } from "@/features/map/JournalMap";
import { PIN_HEIGHT } from "@/features/map/pinDimensions";
import { PlaceMarker } from "@/features/map/PlaceMarker";
import { useLayoutSize } from "@/features/map/useLayoutSize";
import { getPaddedSize, getScreenPoint, NO_PADDING } from "@/features/map/viewport";
import { usePlaceSheetOffset } from "@/features/places/usePlaceSheetOffset";
import { useStartNewPlace } from "@/features/places/useStartNewPlace";
import type { Coordinate } from "@/lib/coordinates";
import { playDropHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { ProjectedPin } from "@/state/createPinsStore";

import { AddAtCenterAction } from "./AddAtCenterAction";
import { DroppingPin } from "./DroppingPin";
import { PinMarkers } from "./PinMarkers";
import { PlacesHereDialog } from "./PlacesHereDialog";
import { TOP_BAR_HEIGHT } from "./TopBar";
import { useDraftPin } from "./useDraftPin";
import { useMainCamera } from "./useMainCamera";

interface MainMapProps {
  pins: readonly ProjectedPin[];
  isHidden: boolean;
}

export function MainMap({ pins, isHidden }: MainMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetOffset = usePlaceSheetOffset();
  const startNewPlace = useStartNewPlace();
  const [size, updateSize] = useLayoutSize(useWindowDimensions());
  const [listedPins, setListedPins] = useState<readonly Pin[]>();

  const restingPadding = useMemo(
    () => ({ ...NO_PADDING, top: insets.top + TOP_BAR_HEIGHT }),
    [insets.top],
  );
  const paddedSize = useMemo(() => getPaddedSize(size, restingPadding), [size, restingPadding]);
  const mainCamera = useMainCamera(paddedSize);
  const { mapRef, camera, markReady, moveCamera, saveCamera } = mainCamera;
  const [initialCamera] = useState(camera);
  const draftPin = useDraftPin(mainCamera);

  // Over the sheet, the padding centres the pin's body and keeps the Google logo in view.
  const isAboveSheet = draftPin?.hasLanded ?? false;
  const padding = useMemo(
    () =>
      isAboveSheet
        ? { ...NO_PADDING, top: insets.top + PIN_HEIGHT / 2, bottom: size.height - sheetOffset }
        : restingPadding,
    [isAboveSheet, insets.top, size.height, sheetOffset, restingPadding],
  );
  const viewport = useMemo(() => ({ camera, size, padding }), [camera, size, padding]);
  const groups = useMemo(() => clusterPins(pins, viewport), [pins, viewport]);

  function dropPin(coordinate: Coordinate): void {
    playDropHaptic();
    void startNewPlace(coordinate);
  }

  const openCluster = useCallback(
    (cluster: PinGroup) => {
      const clusterCamera = findClusterCamera(cluster.pins, camera.zoom, paddedSize);
      if (clusterCamera) moveCamera(clusterCamera);
      else setListedPins(cluster.pins);
    },
    [camera.zoom, paddedSize, moveCamera],
  );

  return (
    <View aria-hidden={isHidden} onLayout={updateSize} style={StyleSheet.absoluteFill}>
      <JournalMap
        ref={mapRef}
        testID="main-map"
        initialCamera={initialCamera}
        mapPadding={padding}
        onMapReady={markReady}
        onCameraIdle={saveCamera}
        onLongPress={({ nativeEvent }) => dropPin(nativeEvent.coordinate)}
        style={StyleSheet.absoluteFill}
      >
        <CountryFills pins={pins} zoom={camera.zoom} />
        {!isHidden && <PinMarkers groups={groups} onClusterPress={openCluster} />}
        {draftPin?.hasLanded && (
          <PlaceMarker
            testID="draft-marker"
            accessibilityLabel={translate("map.draftPin")}
            coordinate={draftPin.coordinate}
            listIds={draftPin.listIds}
            zIndex={2}
          />
        )}
      </JournalMap>
      {draftPin && !draftPin.hasLanded && (
        <DroppingPin
          point={getScreenPoint(draftPin.coordinate, viewport)}
          listIds={draftPin.listIds}
        />
      )}
      <AddAtCenterAction
        point={getScreenPoint(camera.center, viewport)}
        onActivate={() => dropPin(camera.center)}
      />
      {listedPins && (
        <PlacesHereDialog pins={listedPins} onClose={() => setListedPins(undefined)} />
      )}
    </View>
  );
}
