import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

import type { MapComponentProps, MapHandle } from "@/services/MapComponents";

import { type BrowserMap, BrowserMapContext, createBrowserMap } from "./createBrowserMap";
import { getPalette } from "./getPalette";
import { listenForPresses } from "./listenForPresses";
import { createMapEvent } from "./mapEvents";

// The rules of leaflet.css that apply here. Metro cannot bundle the images that the file names.
const STYLE_SHEET = `
  .browser-map-layer { position: absolute; inset: 0; width: 100%; height: 100%; }
  .leaflet-container { overflow: hidden; user-select: none; -webkit-tap-highlight-color: transparent; }
  .leaflet-touch-drag { touch-action: none; }
  .leaflet-grab { cursor: grab; }
  .leaflet-pane, .leaflet-marker-icon { position: absolute; left: 0; top: 0; }
`;

function setEnabled(handler: { enable(): void; disable(): void }, isEnabled: boolean): void {
  if (isEnabled) handler.enable();
  else handler.disable();
}

export function BrowserMapView({ ref, ...props }: MapComponentProps): ReactElement {
  const { customMapStyle, mapPadding, mapType, userInterfaceStyle } = props;
  const { scrollEnabled = true, zoomEnabled = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [browserMap, setBrowserMap] = useState<BrowserMap | null>(null);

  const getProps = useEffectEvent(() => props);

  useLayoutEffect(() => {
    if (!containerRef.current || !canvasRef.current) return;
    const controller = new AbortController();
    const created = createBrowserMap(containerRef.current, canvasRef.current, controller.signal);
    const { map } = created;
    created.setPadding(getProps().mapPadding);
    created.handle.setCamera(getProps().initialCamera);
    map.on("moveend", () => getProps().onCameraIdle?.(created.getCamera()));
    listenForPresses(
      map,
      {
        onPress: (latLng) => getProps().onPress?.(createMapEvent(map, latLng, {})),
        onLongPress: (latLng) => getProps().onLongPress?.(createMapEvent(map, latLng, {})),
      },
      controller.signal,
    );
    setBrowserMap(created);
    return () => controller.abort();
  }, []);

  useImperativeHandle<MapHandle | null, MapHandle | null>(ref, () => browserMap?.handle ?? null, [
    browserMap,
  ]);

  useLayoutEffect(() => browserMap?.setPadding(mapPadding), [browserMap, mapPadding]);

  useLayoutEffect(() => {
    browserMap?.painter.setPalette(getPalette({ customMapStyle, mapType, userInterfaceStyle }));
  }, [browserMap, customMapStyle, mapType, userInterfaceStyle]);

  useEffect(() => {
    if (!browserMap) return;
    const { dragging, doubleClickZoom, scrollWheelZoom, touchZoom } = browserMap.map;
    setEnabled(dragging, scrollEnabled);
    for (const handler of [doubleClickZoom, scrollWheelZoom, touchZoom]) {
      setEnabled(handler, zoomEnabled);
    }
  }, [browserMap, scrollEnabled, zoomEnabled]);

  useEffect(() => {
    if (browserMap) getProps().onMapReady?.();
  }, [browserMap]);

  return (
    <View style={props.style} testID={props.testID}>
      <style href="browser-map" precedence="default">
        {STYLE_SHEET}
      </style>
      <canvas ref={canvasRef} className="browser-map-layer" />
      <div ref={containerRef} className="browser-map-layer" />
      {browserMap && <BrowserMapContext value={browserMap}>{props.children}</BrowserMapContext>}
    </View>
  );
}
