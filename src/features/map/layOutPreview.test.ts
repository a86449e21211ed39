import * as fc from "fast-check";

import { layOutPreview, PREVIEW_PADDING } from "./layOutPreview";
import { PIN_HEIGHT } from "./pinDimensions";
import { getScreenPoint } from "./viewport";

const SIZE = { width: 350, height: 160 };
const MAX_ZOOM = 11;
const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const BORDEAUX = { latitude: 44.8378, longitude: -0.5792 };
const LYON = { latitude: 45.764, longitude: 4.8357 };
const NICE = { latitude: 43.7102, longitude: 7.262 };
const STRASBOURG = { latitude: 48.5734, longitude: 7.7521 };

const coordinates = fc.array(
  fc.record({
    latitude: fc.integer({ min: -60, max: 75 }),
    longitude: fc.integer({ min: -180, max: 180 }),
  }),
  { minLength: 1, maxLength: 60, size: "max" },
);

it("draws each of five cities of one country", () => {
  const cities = [PARIS, BORDEAUX, LYON, NICE, STRASBOURG];

  expect(layOutPreview(cities, SIZE, MAX_ZOOM).drawnPins).toEqual(cities);
});

it("omits a pin that another would hide", () => {
  const louvre = { latitude: 48.8606, longitude: 2.3376 };

  expect(layOutPreview([PARIS, louvre, NICE], SIZE, MAX_ZOOM).drawnPins).toEqual([PARIS, NICE]);
});

it("clips no pin at the top edge", () => {
  fc.assert(
    fc.property(coordinates, (pins) => {
      const { camera, drawnPins } = layOutPreview(pins, SIZE, MAX_ZOOM);
      const viewport = { camera, size: SIZE, padding: PREVIEW_PADDING };
      return drawnPins.every((pin) => getScreenPoint(pin, viewport).y >= PIN_HEIGHT);
    }),
  );
});

it("draws a pin however far apart the places lie", () => {
  fc.assert(
    fc.property(coordinates, (pins) => layOutPreview(pins, SIZE, MAX_ZOOM).drawnPins.length > 0),
  );
});
