import * as Leaflet from "leaflet";
import { type ReactElement, useEffectEvent, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";

import type { MarkerComponentProps } from "@/services/MapComponents";

import { useBrowserMap } from "./createBrowserMap";
import { createMapEvent, toNearestLatLng } from "./mapEvents";

const BOTTOM_CENTER = { x: 0.5, y: 1 };
/** Leaflet adds a marker's distance from the top, in pixels, to its z-index. */
const Z_INDEX_STEP = 10_000;

export function BrowserMarker(props: MarkerComponentProps): ReactElement {
  const { accessibilityLabel, anchor = BOTTOM_CENTER, draggable = false, zIndex = 0 } = props;
  const { latitude, longitude } = props.coordinate;
  const { map } = useBrowserMap();
  const [element] = useState(() => document.createElement("div"));
  const [marker] = useState(() =>
    Leaflet.marker([latitude, longitude], {
      icon: Leaflet.divIcon({ html: element, className: "", iconSize: [0, 0] }),
      keyboard: false,
    }),
  );

  function pressMarker(): void {
    const fields = { action: "marker-press", id: "unknown" } as const;
    props.onPress?.(createMapEvent(map, marker.getLatLng(), fields));
  }

  const emitPress = useEffectEvent(pressMarker);
  const emitDragEnd = useEffectEvent(() =>
    props.onDragEnd?.(createMapEvent(map, marker.getLatLng(), {})),
  );

  useLayoutEffect(() => {
    const listeners = { click: () => emitPress(), dragend: () => emitDragEnd() };
    marker.on(listeners).addTo(map);
    return () => void marker.off(listeners).remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    function updatePosition(): void {
      const latLng = toNearestLatLng(map, { latitude, longitude });
      if (!marker.getLatLng().equals(latLng)) marker.setLatLng(latLng);
    }
    updatePosition();
    map.on("move", updatePosition);
    return () => void map.off("move", updatePosition);
  }, [map, marker, latitude, longitude]);

  useLayoutEffect(() => {
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
    if (draggable) marker.dragging?.enable();
    else marker.dragging?.disable();
  }, [marker, draggable, zIndex]);

  return createPortal(
    <div
      role={props.onPress ? "button" : "img"}
      tabIndex={props.onPress ? 0 : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={!accessibilityLabel}
      data-testid={props.testID}
      onKeyDown={({ key }) => key === "Enter" && pressMarker()}
      style={{
        position: "absolute",
        cursor: "pointer",
        transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%)`,
      }}
    >
      {props.children}
    </div>,
    element,
  );
}
