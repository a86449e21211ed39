import Maximize2 from "lucide-react-native/icons/maximize-2";
import Move from "lucide-react-native/icons/move";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { FloatingPill } from "@/components/FloatingPill";
import { IconButton } from "@/components/IconButton";
import { JournalMap } from "@/features/map/JournalMap";
import { PlaceMarker } from "@/features/map/PlaceMarker";
import type { Coordinate } from "@/lib/coordinates";
import { playSelectionHaptic } from "@/lib/haptics";
import { translate } from "@/locales/translate";
import type { MapCamera, MapHandle } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";
import { createStyles } from "@/theme/createStyles";
import { DURATIONS_MS } from "@/theme/tokens";

type SmallMapProps = {
  coordinate: Coordinate;
  listIds: readonly string[];
  isSavedPlace: boolean;
  onCoordinateChange: (coordinate: Coordinate) => void;
  /** On iOS the enclosing scroll view competes for a vertical pan unless it is disabled meanwhile. */
  onTouchChange: (isTouched: boolean) => void;
  onExpand: (camera: MapCamera) => void;
};

const ZOOM_INCREASE = 2;
const MIN_NEW_PLACE_ZOOM = 6;
const MIN_SAVED_PLACE_ZOOM = 13;
const MAX_ZOOM = 21;

export function SmallMap({
  coordinate,
  listIds,
  isSavedPlace,
  onCoordinateChange,
  onTouchChange,
  onExpand,
}: SmallMapProps): ReactElement {
  const styles = useStyles();
  const { stores } = useRuntime();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => {
    const minZoom = isSavedPlace ? MIN_SAVED_PLACE_ZOOM : MIN_NEW_PLACE_ZOOM;
    const closerZoom = Math.max(minZoom, stores.camera.getState().zoom + ZOOM_INCREASE);
    return { center: coordinate, zoom: Math.min(MAX_ZOOM, closerZoom) };
  });
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude } = coordinate;

  useEffect(() => {
    if (!isReady) return;
    const center = { latitude, longitude };
    mapRef.current?.animateCamera({ center }, { duration: DURATIONS_MS.medium });
  }, [isReady, latitude, longitude]);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: Coordinate } }): void {
    playSelectionHaptic();
    onCoordinateChange(nativeEvent.coordinate);
  }

  function expandMap(): void {
    Keyboard.dismiss();
    onExpand({ center: coordinate, zoom });
  }

  return (
    <View
      onTouchStart={() => onTouchChange(true)}
      onTouchEnd={() => onTouchChange(false)}
      onTouchCancel={() => onTouchChange(false)}
      style={styles.frame}
    >
      <JournalMap
        ref={mapRef}
        testID="small-map"
        initialCamera={initialCamera}
        onMapReady={() => setIsReady(true)}
        onCameraIdle={(camera) => setZoom(camera.zoom)}
        onPress={movePin}
        style={StyleSheet.absoluteFill}
      >
        <PlaceMarker
          testID="small-map-pin"
          accessibilityLabel={translate("placeSheet.map.pin")}
          coordinate={coordinate}
          listIds={listIds}
          draggable
          onDragEnd={movePin}
        />
      </JournalMap>
      <IconButton
        icon={Maximize2}
        variant="floating"
        label={translate("placeSheet.map.expand")}
        onPress={expandMap}
        style={styles.expand}
      />
      <FloatingPill icon={Move} label={translate("placeSheet.map.hint")} style={styles.hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    height: 136,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.mapLand,
  },
  expand: { position: "absolute", top: spacing.sm, right: spacing.sm },
  // The remaining width keeps the Google logo, at the bottom left, visible.
  hint: { position: "absolute", right: 0, bottom: 0, maxWidth: "72%" },
}));
