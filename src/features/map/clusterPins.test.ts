import { projectPin } from "@/state/createPinsStore";

import { clusterPins } from "./clusterPins";
import { getScreenPoint } from "./viewport";

const SIZE = { width: 390, height: 844 };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const TOKYO = { latitude: 35.68, longitude: 139.77 };

/** Lays out `count` pins in rows of 20, `step` degrees apart. */
function buildPins(count, { latitude, longitude }, step = 0.001) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${longitude}-${index}`,
    latitude: latitude - Math.floor(index / 20) * step,
    longitude: longitude + (index % 20) * step,
    countryCode: null,
    listIds: [],
  })).map(projectPin);
}

function buildViewport(center, zoom = 5) {
  return { camera: { center, zoom }, size: SIZE };
}

function getCounts(groups) {
  return groups.map(({ pins }) => pins.length);
}

it("draws each of 200 visible pins", () => {
  expect(clusterPins(buildPins(200, PARIS), buildViewport(PARIS))).toHaveLength(200);
});

it("clusters 201 visible pins", () => {
  expect(getCounts(clusterPins(buildPins(201, PARIS), buildViewport(PARIS)))).toEqual([201]);
});

it("does not count pins in another part of the world towards the limit", () => {
  const pins = [...buildPins(150, PARIS), ...buildPins(500, TOKYO)];

  expect(clusterPins(pins, buildViewport(PARIS))).toHaveLength(150);
});

it("does not count pins just beyond the edge towards the limit", () => {
  const pins = [...buildPins(150, PARIS), ...buildPins(500, { ...PARIS, longitude: 12 })];

  expect(clusterPins(pins, buildViewport(PARIS))).toHaveLength(150);
});

it("groups pins that share a coordinate in a small journal", () => {
  expect(getCounts(clusterPins(buildPins(30, PARIS, 0), buildViewport(PARIS)))).toEqual([30]);
});

it("puts every visible pin in exactly one cluster", () => {
  const pins = buildPins(400, PARIS, 0.4);

  const clusteredPins = clusterPins(pins, buildViewport(PARIS)).flatMap((group) => group.pins);

  expect(clusteredPins).toHaveLength(400);
  expect(new Set(clusteredPins)).toEqual(new Set(pins));
});

it("keeps cluster markers from overlapping", () => {
  const viewport = buildViewport(PARIS);
  const points = clusterPins(buildPins(400, PARIS, 0.4), viewport).map(({ coordinate }) =>
    getScreenPoint(coordinate, viewport),
  );

  const distances = points.flatMap((first, index) =>
    points.slice(index + 1).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
});

it("keeps the same clusters after a pan", () => {
  const pins = buildPins(400, PARIS, 0.2);

  expect(clusterPins(pins, buildViewport({ latitude: 48, longitude: 3.7 }))).toEqual(
    clusterPins(pins, buildViewport(PARIS)),
  );
});

it("joins a crowd on both sides of the antimeridian into one cluster there", () => {
  const pins = [
    ...buildPins(150, { latitude: -16.8, longitude: 179.9 }),
    ...buildPins(150, { latitude: -16.8, longitude: -179.9 }),
  ];

  const groups = clusterPins(pins, buildViewport({ latitude: -16.8, longitude: 180 }));

  expect(getCounts(groups)).toEqual([300]);
  expect(Math.abs(groups[0].coordinate.longitude)).toBeGreaterThan(179);
});

it("clusters pins at the pole, which the projection cannot reach", () => {
  const pins = buildPins(201, { latitude: 90, longitude: 0 });

  const [cluster] = clusterPins(pins, buildViewport({ latitude: 84, longitude: 0 }, 3));

  expect(cluster.coordinate.latitude).toBeCloseTo(85.05, 1);
});
