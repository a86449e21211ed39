import { findCoordinateAt, SPHERE_SCALE } from "./sphere";

const SIZE = 400;
const RADIUS = (SIZE * SPHERE_SCALE) / 2;

it.each([
  ["the centre", [0, 0], [48, 2], [48, 2]],
  ["half-way to the right edge", [0.5, 0], [0, 0], [0, 30]],
  ["half-way to the top of a tilted globe", [0, -0.5], [20, 10], [50, 10]],
  ["a point across the antimeridian", [0.5, 0], [0, 170], [0, -160]],
  ["the centre after most of a turn", [0, 0], [0, -350], [0, 10]],
])("finds the coordinate at %s", (_name, [x, y], [latitude, longitude], expected) => {
  const point = { x: SIZE / 2 + x * RADIUS, y: SIZE / 2 + y * RADIUS };

  expect(findCoordinateAt(point, SIZE, { latitude, longitude })).toEqual({
    latitude: expect.closeTo(expected[0]),
    longitude: expect.closeTo(expected[1]),
  });
});

it("finds no coordinate beside the sphere", () => {
  expect(findCoordinateAt({ x: 10, y: 10 }, SIZE, { latitude: 0, longitude: 0 })).toBeUndefined();
});
