import {
  FillType,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkPoint,
  StrokeJoin,
} from "@shopify/react-native-skia";

import type { CountryPolygon } from "@/features/map/countryShapes";
import type { Coordinate } from "@/lib/coordinates";
import { RADIANS_PER_DEGREE } from "@/lib/mercator";
import { withOpacity } from "@/theme/palette";

import { GLOBE_COLORS } from "./globeColors";

export interface GlobeContent {
  countryPaths: ReadonlyMap<string, SkPath>;
  fillColor: string;
  fillOpacities: ReadonlyMap<string, number>;
  dots: readonly (Coordinate & { color: string })[];
}

/** About one texel per pixel on a phone, and within the 4,096 that phone GPUs accept. */
export const TEXTURE_WIDTH = 3072;
export const TEXTURE_HEIGHT = TEXTURE_WIDTH / 2;

const TEXELS_PER_DEGREE = TEXTURE_WIDTH / 360;
const GRATICULE_STEP = 15 * TEXELS_PER_DEGREE;
const DOT_RADIUS = 1.05 * TEXELS_PER_DEGREE;
const DOT_OUTLINE_RADIUS = 1.45 * TEXELS_PER_DEGREE;
/** The bundled shapes end where Web Mercator does, which would leave a hole in Antarctica. */
const POLAR_CAP_HEIGHT = 5.5 * TEXELS_PER_DEGREE;

export function projectToTexture({ latitude, longitude }: Coordinate): SkPoint {
  return { x: (longitude + 180) * TEXELS_PER_DEGREE, y: (90 - latitude) * TEXELS_PER_DEGREE };
}

export function buildCountryPath(polygons: readonly CountryPolygon[]): SkPath {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  for (const ring of polygons.flatMap(({ coordinates, holes }) => [coordinates, ...holes])) {
    builder.addPoly(ring.map(projectToTexture), true);
  }
  return builder.detach();
}

/** Returns a filling paint, or a stroking one when `strokeWidth` is given. */
function createPaint(color: string, strokeWidth?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeJoin(StrokeJoin.Bevel);
  }
  return paint;
}

function drawOcean(canvas: SkCanvas): void {
  canvas.clear(Skia.Color(GLOBE_COLORS.water));
  const paint = createPaint(GLOBE_COLORS.graticule, 1.5);
  for (let offset = 0; offset <= TEXTURE_WIDTH; offset += GRATICULE_STEP) {
    canvas.drawLine(offset, 0, offset, TEXTURE_HEIGHT, paint);
    canvas.drawLine(0, offset, TEXTURE_WIDTH, offset, paint);
  }
}

function drawCountries(canvas: SkCanvas, content: GlobeContent): void {
  const landPaint = createPaint(GLOBE_COLORS.land);
  // A width of 1 takes Skia's fast path for hairlines.
  const borderPaint = createPaint(GLOBE_COLORS.border, 1);
  for (const [countryCode, path] of content.countryPaths) {
    canvas.drawPath(path, landPaint);
    const opacity = content.fillOpacities.get(countryCode);
    if (opacity) canvas.drawPath(path, createPaint(withOpacity(content.fillColor, opacity)));
  }
  for (const path of content.countryPaths.values()) canvas.drawPath(path, borderPaint);

  const capTop = TEXTURE_HEIGHT - POLAR_CAP_HEIGHT;
  canvas.drawRect(Skia.XYWHRect(0, capTop, TEXTURE_WIDTH, POLAR_CAP_HEIGHT), landPaint);
}

/** Draws an ellipse that the sphere narrows back to a circle, on both sides of the antimeridian. */
function drawDot(canvas: SkCanvas, dot: Coordinate, radius: number, paint: SkPaint): void {
  const { x, y } = projectToTexture(dot);
  const halfWidth = Math.min(radius / Math.cos(dot.latitude * RADIANS_PER_DEGREE), TEXTURE_WIDTH);
  for (const centerX of [x - TEXTURE_WIDTH, x, x + TEXTURE_WIDTH]) {
    if (centerX + halfWidth < 0 || centerX - halfWidth > TEXTURE_WIDTH) continue;
    canvas.drawOval(
      Skia.XYWHRect(centerX - halfWidth, y - radius, 2 * halfWidth, 2 * radius),
      paint,
    );
  }
}

function drawDots(canvas: SkCanvas, dots: GlobeContent["dots"]): void {
  const outlinePaint = createPaint(GLOBE_COLORS.pinOutline);
  const dotPaint = createPaint(GLOBE_COLORS.pinOutline);
  for (const dot of dots) {
    dotPaint.setColor(Skia.Color(dot.color));
    drawDot(canvas, dot, DOT_OUTLINE_RADIUS, outlinePaint);
    drawDot(canvas, dot, DOT_RADIUS, dotPaint);
  }
}

/** Draws the world in the equirectangular projection. */
export function drawGlobeTexture(content: GlobeContent): SkImage {
  // A CPU surface: an image from a GPU surface belongs to the thread that drew it.
  const surface = Skia.Surface.Make(TEXTURE_WIDTH, TEXTURE_HEIGHT);
  if (!surface) throw new Error(`Cannot allocate a ${TEXTURE_WIDTH} × ${TEXTURE_HEIGHT} surface`);
  const canvas = surface.getCanvas();
  drawOcean(canvas);
  drawCountries(canvas, content);
  drawDots(canvas, content.dots);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
