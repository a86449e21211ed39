import { type ReactElement, useRef } from "react";
import { type MapMarker, Marker, type MarkerPressEvent } from "react-native-maps";

import type { MarkerComponentProps } from "../MapComponents";

/** Screen readers announce a Google marker's `title`; its `accessibilityLabel` never reaches them. */
export function GoogleMarker({ onPress, ...props }: MarkerComponentProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);

  function pressMarker(event: MarkerPressEvent): void {
    // Both platforms open a callout for a marker that has a title.
    markerRef.current?.hideCallout();
    onPress?.(event);
  }

  return (
    <Marker
      {...props}
      ref={markerRef}
      title={props.accessibilityLabel}
      onPress={pressMarker}
      // The press would otherwise bubble to the map's `onPress`.
      stopPropagation
    />
  );
}
