import { projectCoordinate } from "@/lib/mercator";
import { FONT_FAMILIES } from "@/theme/fonts";

import cityRows from "./data/cities.json";
import type { Palette } from "./getPalette";
import { type Frame, isInFrame, toPixels } from "./shapes";

type CityRow = [name: string, latitude: number, longitude: number, minZoom: number];

const CITIES = (cityRows as CityRow[]).map(([name, latitude, longitude, minZoom]) => ({
  name,
  minZoom,
  ...projectCoordinate({ latitude, longitude }),
}));

/** Keeps continents free of names, so that the fills and pins stand out. */
const ZOOM_OFFSET = 1.5;
const LABEL_GAP = { x: 24, y: 30 };

/** Draws the larger cities first, and skips a name that would overlap one already drawn. */
export function drawCityLabels(
  context: CanvasRenderingContext2D,
  frame: Frame,
  palette: Palette,
): void {
  const drawnLabels: { x: number; y: number; halfWidth: number }[] = [];
  context.font = `${frame.zoom < 9 ? 11 : 13}px ${FONT_FAMILIES.medium}, sans-serif`;
  context.textAlign = "center";
  context.fillStyle = palette.label;

  for (const city of CITIES) {
    if (frame.zoom < city.minZoom + ZOOM_OFFSET) continue;
    if (!isInFrame({ left: city.x, right: city.x, top: city.y, bottom: city.y }, frame)) continue;
    const [x, y] = toPixels(city, frame);
    const halfWidth = context.measureText(city.name).width / 2;
    const isOverlapping = drawnLabels.some(
      (label) =>
        Math.abs(label.x - x) < label.halfWidth + halfWidth + LABEL_GAP.x &&
        Math.abs(label.y - y) < LABEL_GAP.y,
    );
    if (isOverlapping) continue;
    drawnLabels.push({ x, y, halfWidth });
    context.beginPath();
    context.arc(x, y, 1.75, 0, 2 * Math.PI);
    context.fill();
    context.fillText(city.name, x, y + 15);
  }
}
