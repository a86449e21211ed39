import { FilterMode, MipmapMode, Skia, TileMode } from "@shopify/react-native-skia";

import { loadCountryShapes } from "@/features/map/countryShapes";
import { RADIANS_PER_DEGREE } from "@/lib/mercator";

import {
  buildCountryPath,
  drawGlobeTexture,
  TEXTURE_HEIGHT,
  TEXTURE_WIDTH,
} from "./drawGlobeTexture";
import { GLOBE_SHADER } from "./globeShader";
import { selectGlobePins } from "./selectGlobePins";
import { findCoordinateAt } from "./sphere";

const SIZE = 400;
const NO_CONTENT = {
  countryPaths: new Map(),
  fillColor: "#FF0000",
  fillOpacities: new Map(),
  dots: [],
};

/** Runs the real shader over the real texture, and returns the pixels that are mostly red. */
function findRedPixels(content, center) {
  const texture = drawGlobeTexture({ ...NO_CONTENT, ...content });
  const uniforms = [
    TEXTURE_WIDTH,
    TEXTURE_HEIGHT,
    SIZE,
    center.longitude * RADIANS_PER_DEGREE,
    center.latitude * RADIANS_PER_DEGREE,
  ];
  const paint = Skia.Paint();
  paint.setShader(
    Skia.RuntimeEffect.Make(GLOBE_SHADER).makeShaderWithChildren(uniforms, [
      texture.makeShaderOptions(
        TileMode.Repeat,
        TileMode.Clamp,
        FilterMode.Linear,
        MipmapMode.None,
      ),
    ]),
  );
  const surface = Skia.Surface.Make(SIZE, SIZE);
  surface.getCanvas().drawPaint(paint);
  const bytes = surface.makeImageSnapshot().readPixels();

  return Array.from({ length: SIZE * SIZE }, (_, index) => index)
    .filter((index) => bytes[index * 4] > bytes[index * 4 + 1] + 100)
    .map((index) => ({ x: (index % SIZE) + 0.5, y: Math.floor(index / SIZE) + 0.5 }));
}

function measureExtent(pixels, axis) {
  const values = pixels.map((pixel) => pixel[axis]);
  return Math.max(...values) - Math.min(...values) + 1;
}

it("draws a pin at the point where a tap finds its coordinate", () => {
  const center = { latitude: 20, longitude: -10 };
  const pixels = findRedPixels(
    { dots: [{ latitude: 48, longitude: 16, color: "#FF0000" }] },
    center,
  );

  const point = {
    x: pixels.reduce((sum, { x }) => sum + x, 0) / pixels.length,
    y: pixels.reduce((sum, { y }) => sum + y, 0) / pixels.length,
  };
  expect(findCoordinateAt(point, SIZE, center)).toEqual({
    latitude: expect.closeTo(48, 0),
    longitude: expect.closeTo(16, 0),
  });
});

it.each([
  ["in the far north", { latitude: 70, longitude: 20 }],
  ["on the antimeridian", { latitude: -17, longitude: 180 }],
])("draws a round pin %s", (_name, coordinate) => {
  const pixels = findRedPixels({ dots: [{ ...coordinate, color: "#FF0000" }] }, coordinate);

  expect(measureExtent(pixels, "x")).toBeGreaterThan(4);
  expect(measureExtent(pixels, "x")).toBe(measureExtent(pixels, "y"));
});

it("fills a visited country and no other", async () => {
  const shapes = await loadCountryShapes();
  const countryPaths = new Map(
    ["BR", "AR"].map((code) => [code, buildCountryPath(shapes.get(code))]),
  );
  const brazil = { latitude: -10, longitude: -52 };

  const pixels = findRedPixels({ countryPaths, fillOpacities: new Map([["BR", 0.8]]) }, brazil);

  const latitudes = pixels.map((pixel) => findCoordinateAt(pixel, SIZE, brazil).latitude);
  expect(pixels).toContainEqual({ x: 200.5, y: 200.5 });
  expect(Math.min(...latitudes)).toBeGreaterThan(-34.5);
});

it("draws one pin for a crowd, and keeps a distant one", () => {
  const crowd = Array.from({ length: 1000 }, (_, index) => ({
    latitude: 48,
    longitude: 2 + index / 10_000,
  }));

  expect(selectGlobePins([...crowd, { latitude: 35, longitude: 139 }])).toHaveLength(2);
});
