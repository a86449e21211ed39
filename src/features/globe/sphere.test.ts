import { findCoordinateAt, findPinAt, SPHERE_SCALE } from "./sphere";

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

describe("findPinAt", () => {
  const ORIGIN = { latitude: 0, longitude: 0 };
  const MIDDLE = { x: SIZE / 2, y: SIZE / 2 };

  it("finds a pin on the limb from a tap just beside the sphere", () => {
    const pin = { latitude: 0, longitude: 85 };
    const point = { x: SIZE / 2 + RADIUS + 8, y: SIZE / 2 };

    expect(findPinAt([pin], point, SIZE, ORIGIN)).toBe(pin);
  });

  it("finds the nearest pin on a tilted globe", () => {
    const center = { latitude: 40, longitude: 170 };
    const point = { x: 300, y: 110 };
    const pin = findCoordinateAt(point, SIZE, center);
    const neighbour = { ...pin, latitude: pin.latitude + 1 };

    expect(findPinAt([neighbour, pin], point, SIZE, center)).toBe(pin);
  });

  it("ignores a pin on the far side", () => {
    expect(findPinAt([{ latitude: 0, longitude: 180 }], MIDDLE, SIZE, ORIGIN)).toBeUndefined();
  });

  it("ignores a pin far from the tap", () => {
    expect(findPinAt([{ latitude: 0, longitude: 20 }], MIDDLE, SIZE, ORIGIN)).toBeUndefined();
  });
});
