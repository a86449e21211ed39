import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { Pin } from "@/db/records";
import type { MapHandle } from "@/services/MapComponents";

import { CountryFills } from "./CountryFills";
import { JournalMap } from "./JournalMap";
import { layOutPreview, PREVIEW_PADDING } from "./layOutPreview";
import { PlaceMarker } from "./PlaceMarker";
import { useLayoutSize } from "./useLayoutSize";
import { useMapStyle } from "./useMapStyle";

interface MapPreviewProps {
  /** Keep the array's identity between renders: a new one is fitted again, in linear time. */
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
const TOWN_ZOOM = 11;

/** A static map fitted to `pins`. It ignores touches, so it can lie in a button or a scroll view. */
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

  const { camera, drawnPins } = useMemo(
    () => layOutPreview(pins, size, maxZoom),
    [pins, size, maxZoom],
  );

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
          mapPadding={PREVIEW_PADDING}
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
