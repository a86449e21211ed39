import type * as Leaflet from "leaflet";

import { loadCountryShapes } from "@/features/map/countryShapes";
import { getWorldSize } from "@/lib/mercator";

import { drawCityLabels } from "./drawCityLabels";
import { drawStreetPattern } from "./drawStreetPattern";
import type { Palette } from "./getPalette";
import { createShape, type Frame, isInFrame, type Shape, traceShape } from "./shapes";

export interface Overlay {
  shape: Shape;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface Painter {
  setPalette(palette: Palette): void;
  /** Returns a function that removes `overlay`. */
  addOverlay(overlay: Overlay): () => void;
}

const BORDER_WIDTH = 0.7;

const landShapesPromise = loadCountryShapes().then((shapes) =>
  [...shapes.values()].flat().map(({ coordinates, holes }) => createShape(coordinates, holes)),
);

/** Returns one frame for each copy of the world that `map` shows. */
function getFrames(map: Leaflet.Map): Frame[] {
  const zoom = map.getZoom();
  const worldSize = getWorldSize(zoom);
  const bounds = map.getPixelBounds();
  const { x: left, y: top } = bounds.getTopLeft().divideBy(worldSize);
  const { x: right, y: bottom } = bounds.getBottomRight().divideBy(worldSize);
  const frames: Frame[] = [];
  for (let copy = Math.floor(left); copy < right; copy++) {
    frames.push({ left: left - copy, right: right - copy, top, bottom, zoom, worldSize });
  }
  return frames;
}

/** Repaints `canvas` whenever `map` moves. Leaflet's own vector layers do not wrap round the world. */
export function createPainter(
  map: Leaflet.Map,
  canvas: HTMLCanvasElement,
  signal: AbortSignal,
): Painter {
  const overlays = new Set<Overlay>();
  let landShapes: Shape[] = [];
  let palette: Palette | undefined;
  let isPaintScheduled = false;

  function paintFrame(context: CanvasRenderingContext2D, frame: Frame, colors: Palette): void {
    function paintShape({ shape, fillColor, strokeColor, strokeWidth }: Overlay): Path2D {
      const path = traceShape(shape, frame);
      context.fillStyle = fillColor;
      context.strokeStyle = strokeColor;
      context.lineWidth = strokeWidth;
      context.fill(path, "evenodd");
      context.stroke(path);
      return path;
    }

    const land = new Path2D();
    const style = { fillColor: colors.land, strokeColor: colors.border, strokeWidth: BORDER_WIDTH };
    for (const shape of landShapes) {
      if (isInFrame(shape.bounds, frame)) land.addPath(paintShape({ shape, ...style }));
    }
    drawStreetPattern(context, frame, land, colors.road);
    for (const overlay of overlays) {
      if (isInFrame(overlay.shape.bounds, frame)) paintShape(overlay);
    }
    drawCityLabels(context, frame, colors);
  }

  function paint(): void {
    isPaintScheduled = false;
    const context = canvas.getContext("2d");
    if (signal.aborted || !context || !palette) return;
    const size = map.getSize();
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    context.scale(devicePixelRatio, devicePixelRatio);
    context.lineJoin = "round";
    context.fillStyle = palette.water;
    context.fillRect(0, 0, size.x, size.y);
    for (const frame of getFrames(map)) paintFrame(context, frame, palette);
  }

  // A microtask paints in the same frame in which Leaflet moves the markers.
  function schedulePaint(): void {
    if (!isPaintScheduled) queueMicrotask(paint);
    isPaintScheduled = true;
  }

  map.on("move resize viewreset", schedulePaint);
  void landShapesPromise.then((shapes) => {
    landShapes = shapes;
    schedulePaint();
  });

  return {
    setPalette(nextPalette) {
      palette = nextPalette;
      schedulePaint();
    },
    addOverlay(overlay) {
      overlays.add(overlay);
      schedulePaint();
      return () => {
        overlays.delete(overlay);
        schedulePaint();
      };
    },
  };
}
