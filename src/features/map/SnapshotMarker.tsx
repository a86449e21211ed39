import { type ReactElement, useEffect, useState } from "react";

import type { MarkerComponentProps } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";

type SnapshotMarkerProps = Omit<MarkerComponentProps, "tracksViewChanges"> & {
  /** Must change whenever `children` would look different. */
  contentKey: unknown;
};

/** Long enough for the content to be laid out and for the drop animation to end. */
const TRACKING_DURATION_MS = 600;

/** A marker that redraws only briefly after a change. The SDK otherwise redraws it every frame. */
export function SnapshotMarker({
  contentKey,
  coordinate: { latitude, longitude },
  ...props
}: SnapshotMarkerProps): ReactElement {
  const { Marker } = useRuntime().services.map;
  const [drawnContentKey, setDrawnContentKey] = useState<unknown>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(contentKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      {...props}
      coordinate={{ latitude, longitude }}
      tracksViewChanges={drawnContentKey !== contentKey}
    />
  );
}
