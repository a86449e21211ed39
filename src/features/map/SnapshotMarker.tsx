import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MarkerComponentProps } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

type SnapshotMarkerProps = Omit<MarkerComponentProps, "tracksViewChanges"> & {
  /** Must change whenever `children` would look different. */
  contentKey: string;
};

/** Long enough for the content to be laid out and drawn. */
const TRACKING_DURATION_MS = 600;

/** A marker that redraws only briefly after a change. The SDK otherwise redraws it every frame. */
export function SnapshotMarker({
  contentKey,
  children,
  coordinate: { latitude, longitude },
  ...props
}: SnapshotMarkerProps): ReactElement {
  const { Marker } = useRuntime().services.map;
  const [drawnContentKey, setDrawnContentKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(contentKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      {...props}
      coordinate={{ latitude, longitude }}
      tracksViewChanges={drawnContentKey !== contentKey}
    >
      {/* Android takes a new snapshot when a child is replaced, but not when it is recoloured. */}
      <View key={contentKey} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
