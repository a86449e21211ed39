import { advanceRotation, AT_REST } from "./rotation";

function simulateSeconds(velocity, seconds) {
  let rotation = { center: AT_REST, velocity };
  for (let frame = 0; frame < seconds * 60; frame++) rotation = advanceRotation(rotation, 1 / 60);
  return rotation;
}

it("starts to spin by itself", () => {
  expect(simulateSeconds(AT_REST, 2).center.longitude).toBeLessThan(-5);
});

it("carries on in the direction of a fling", () => {
  expect(simulateSeconds({ latitude: 0, longitude: 200 }, 0.5).center.longitude).toBeGreaterThan(
    50,
  );
});

it("settles from a fling into the idle spin", () => {
  const { velocity } = simulateSeconds({ latitude: 40, longitude: 200 }, 10);

  expect(velocity).toEqual({
    latitude: expect.closeTo(0),
    longitude: expect.closeTo(simulateSeconds(AT_REST, 10).velocity.longitude),
  });
});

it("never tips over a pole", () => {
  expect(simulateSeconds({ latitude: 900, longitude: 0 }, 2).center.latitude).toBe(70);
});
