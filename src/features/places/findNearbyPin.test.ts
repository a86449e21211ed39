import { findNearbyPin } from "./findNearbyPin";

function buildPin(id: string, latitude: number, longitude: number) {
  return { id, latitude, longitude, countryCode: null, listIds: [] };
}

const ORIGIN = { latitude: 60, longitude: 10 };

it("returns the closest of several nearby pins", () => {
  const pins = [buildPin("far", 60.0004, 10), buildPin("near", 60, 10.0004)];

  expect(findNearbyPin(pins, ORIGIN, null)).toEqual({
    id: "near",
    distanceMeters: expect.closeTo(22.2, 1),
  });
});

it("ignores a pin 51 m away", () => {
  expect(findNearbyPin([buildPin("far", 60.00046, 10)], ORIGIN, null)).toBeNull();
});

it("ignores the excluded pin", () => {
  expect(findNearbyPin([buildPin("edited", 60, 10)], ORIGIN, "edited")).toBeNull();
});

it("measures across the antimeridian", () => {
  const pins = [buildPin("east", -16.8, 179.9999)];

  expect(findNearbyPin(pins, { latitude: -16.8, longitude: -179.9999 }, null)?.id).toBe("east");
});
