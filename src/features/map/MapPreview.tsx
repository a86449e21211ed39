import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { Pin } from "@/db/records";
import type { MapHandle } from "@/services/MapComponents";
import { projectPin } from "@/state/createPinsStore";

import { groupOverlappingPins } from "./clusterPins";
import { CountryFills } from "./CountryFills";
import { fitCamera, MIN_ZOOM } from "./fitCamera";
import { JournalMap } from "./JournalMap";
import { PlaceMarker } from "./PlaceMarker";
import { useLayoutSize } from "./useLayoutSize";
import { useMapStyle } from "./useMapStyle";
import { findInViewport, getPaddedSize, type MapCamera, NO_PADDING } from "./viewport";

interface MapPreviewProps {
  /** Keep the array's identity between renders: a new one is fitted again. */
  pins: readonly Pin[];
  hasFills?: boolean;
  maxZoom?: number;
  /** Must give the preview a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Drawn over the map. The bottom left corner belongs to the Google logo. */
  children?: ReactNode;
}

const ESTIMATED_SIZE = { width: 350, height: 160 };
const WORLD_CAMERA: MapCamera = { center: { latitude: 30, longitude: 10 }, zoom: MIN_ZOOM };
const TOWN_ZOOM = 11;
const MAX_MARKER_COUNT = 12;
const MAX_SAMPLE_SIZE = 500;
/** A pin stands above its coordinate, so the camera's target lies below the centre. */
const PADDING = { ...NO_PADDING, top: 28 };

/** Returns evenly spaced pins, which bounds the cost of fitting and grouping them. */
function takeSample(pins: readonly Pin[]): Pin[] {
  const length = Math.min(pins.length, MAX_SAMPLE_SIZE);
  const indexes = Array.from({ length }, (_, index) => Math.floor((index * pins.length) / length));
  return indexes.flatMap((index) => pins[index] ?? []);
}

/** A still map fitted to `pins`. It draws at most 12 of them, from the most crowded areas. */
export function MapPreview({
  pins,
  hasFills = false,
  maxZoom = TOWN_ZOOM,
  style,
  testID = "map-preview",
  children,
}: MapPreviewProps): ReactElement {
  const { colors } = useMapStyle();
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, updateSize] = useLayoutSize(ESTIMATED_SIZE);

  const { camera, drawnPins } = useMemo(() => {
    const sample = takeSample(pins).map(projectPin);
    const camera = fitCamera(sample, getPaddedSize(size, PADDING), maxZoom) ?? WORLD_CAMERA;
    const visiblePins = findInViewport(sample, { camera, size, padding: PADDING });
    const groups = groupOverlappingPins(visiblePins, camera.zoom).slice(0, MAX_MARKER_COUNT);
    return { camera, drawnPins: groups.flatMap((group) => group.pins.slice(0, 1)) };
  }, [pins, size, maxZoom]);

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(camera);
  }, [isReady, camera]);

  return (
    <View onLayout={updateSize} style={[styles.preview, { backgroundColor: colors.land }, style]}>
      <View aria-hidden style={styles.map}>
        <JournalMap
          ref={mapRef}
          testID={testID}
          initialCamera={camera}
          mapPadding={PADDING}
          scrollEnabled={false}
          zoomEnabled={false}
          onMapReady={() => setIsReady(true)}
          style={StyleSheet.absoluteFill}
        >
          {hasFills && <CountryFills pins={pins} zoom={camera.zoom} />}
          {drawnPins.map((pin) => (
            <PlaceMarker key={pin.id} coordinate={pin} listIds={pin.listIds} />
          ))}
        </JournalMap>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: "hidden" },
  map: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
