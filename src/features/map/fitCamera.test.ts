import * as fc from "fast-check";

import { getWorldSize } from "@/lib/mercator";

import { findClusterCamera } from "./findClusterCamera";
import { fitCamera, MIN_ZOOM, NEIGHBOURHOOD_ZOOM } from "./fitCamera";
import { findInViewport } from "./viewport";

const SIZE = { width: 390, height: 700 };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const FIJI = [
  { latitude: -16.8, longitude: 179.98 },
  { latitude: -16.82, longitude: -179.9 },
];

describe("fitCamera", () => {
  it("returns no camera for no coordinates", () => {
    expect(fitCamera([], SIZE)).toBeUndefined();
  });

  it("centres a single coordinate at the maximum zoom", () => {
    expect(fitCamera([PARIS], SIZE)).toEqual({
      center: { latitude: expect.closeTo(48.8566), longitude: expect.closeTo(2.3522) },
      zoom: NEIGHBOURHOOD_ZOOM,
    });
  });

  it("spans under 1° for two coordinates on either side of the antimeridian", () => {
    const camera = fitCamera(FIJI, SIZE);

    expect(camera.center.longitude).toBeCloseTo(-179.96);
    expect((SIZE.width / getWorldSize(camera.zoom)) * 360).toBeLessThan(1);
  });

  it("shows the crowded part of the world when everything cannot fit", () => {
    const europe = [PARIS, PARIS, { latitude: 52.5, longitude: 13.4 }];
    const outliers = [
      { latitude: 37.8, longitude: -122.4 },
      { latitude: -33.9, longitude: 151.2 },
    ];

    const camera = fitCamera([...outliers, ...europe], SIZE);

    expect(findInViewport(europe, { camera, size: SIZE })).toEqual(europe);
  });

  it("shows every coordinate of a region, wherever the region lies", () => {
    const offsets = fc.array(fc.record({ x: fc.nat(80), y: fc.nat(40) }), { minLength: 1 });
    const west = fc.integer({ min: -180, max: 180 });
    const south = fc.integer({ min: -70, max: 30 });

    const property = fc.property(west, south, offsets, (west, south, offsets) => {
      const coordinates = offsets.map(({ x, y }) => ({
        latitude: south + y,
        longitude: ((west + x + 180) % 360) - 180,
      }));
      const camera = fitCamera(coordinates, SIZE);
      expect(camera.zoom).toBeGreaterThanOrEqual(MIN_ZOOM);
      expect(findInViewport(coordinates, { camera, size: SIZE })).toEqual(coordinates);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("findClusterCamera", () => {
  const NEIGHBOUR = { ...PARIS, longitude: PARIS.longitude + 0.001 };

  it("zooms in at least one level", () => {
    const members = [PARIS, { ...PARIS, longitude: 12 }];

    expect(findClusterCamera(members, 5.5, SIZE).zoom).toBe(6);
  });

  it("returns no camera for members at one coordinate", () => {
    expect(findClusterCamera([PARIS, PARIS], 5, SIZE)).toBeUndefined();
  });

  it("returns no camera for members that are still clustered at the closest zoom", () => {
    const { zoom } = findClusterCamera([PARIS, NEIGHBOUR], 5, SIZE);

    expect(findClusterCamera([PARIS, NEIGHBOUR], zoom, SIZE)).toBeUndefined();
  });
});
