import * as Leaflet from "leaflet";
import { createContext, use } from "react";
import type { EdgePadding, LatLng, Point } from "react-native-maps";

import { getZoomForWorldSize } from "@/lib/mercator";
import type { MapCamera, MapHandle } from "@/services/MapComponents";

import { createPainter, type Painter } from "./createPainter";
import { toCoordinate, toNearestLatLng } from "./mapEvents";

export interface BrowserMap {
  map: Leaflet.Map;
  painter: Painter;
  handle: MapHandle;
  getCamera(): MapCamera;
  setPadding(padding: EdgePadding | undefined): void;
  getWindowPoint(coordinate: LatLng): Point;
}

declare global {
  interface Element {
    /** Set on each map's container, for browser tests. */
    browserMap?: BrowserMap;
  }
}

export const BrowserMapContext = createContext<BrowserMap | null>(null);

export function useBrowserMap(): BrowserMap {
  const browserMap = use(BrowserMapContext);
  if (!browserMap) throw new Error("Markers and polygons must be rendered inside a MapView");
  return browserMap;
}

const MAX_ZOOM = 19;
// Leaflet has no bounds for latitude alone, so the longitude allows 100 turns each way.
const MAX_BOUNDS = Leaflet.latLngBounds([-85.05, -36_000], [85.05, 36_000]);

/** Creates a Leaflet map with the camera of Google's, which lives until `signal` aborts. */
export function createBrowserMap(
  container: HTMLElement,
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
): BrowserMap {
  const map = Leaflet.map(container, {
    center: [0, 0],
    zoom: 2,
    maxZoom: MAX_ZOOM,
    maxBounds: MAX_BOUNDS,
    maxBoundsViscosity: 1,
    zoomSnap: 0,
    zoomAnimation: false,
    bounceAtZoomLimits: false,
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    tapHold: false,
    trackResize: false,
  });
  /** From the centre of the container to that of the padded area, where the camera points. */
  let targetOffset = Leaflet.point(0, 0);

  function getCamera(): MapCamera {
    const target = map.unproject(map.project(map.getCenter()).add(targetOffset));
    return { center: toCoordinate(target), zoom: map.getZoom() };
  }

  function resolveView(change: Partial<MapCamera>): [center: Leaflet.LatLng, zoom: number] {
    const camera = { ...getCamera(), ...change };
    const zoom = Math.min(Math.max(camera.zoom, map.getMinZoom()), MAX_ZOOM);
    const target = map.project(toNearestLatLng(map, camera.center), zoom);
    return [map.unproject(target.subtract(targetOffset), zoom), zoom];
  }

  function fitContainer(): void {
    // A hidden tab reports zero, which would shift the centre.
    if (container.clientHeight === 0) return;
    map.invalidateSize();
    map.setMinZoom(Math.max(0, getZoomForWorldSize(container.clientHeight)));
  }

  fitContainer();
  const observer = new ResizeObserver(fitContainer);
  observer.observe(container);
  signal.addEventListener("abort", () => {
    observer.disconnect();
    map.remove();
  });

  container.browserMap = {
    map,
    painter: createPainter(map, canvas, signal),
    handle: {
      setCamera: (change) => map.setView(...resolveView(change), { animate: false }),
      animateCamera: (change, { duration }) =>
        map.flyTo(...resolveView(change), { duration: duration / 1000 }),
    },
    getCamera,
    setPadding({ top, right, bottom, left } = { top: 0, right: 0, bottom: 0, left: 0 }) {
      targetOffset = Leaflet.point((left - right) / 2, (top - bottom) / 2);
    },
    getWindowPoint(coordinate) {
      const { left, top } = container.getBoundingClientRect();
      const { x, y } = map.latLngToContainerPoint(toNearestLatLng(map, coordinate));
      return { x: left + x, y: top + y };
    },
  };
  return container.browserMap;
}
