import { computeFillOpacities } from "@/features/map/shading";

import { generatePlaces } from "../../../dev/sample/generatePlaces";
import { samplePins } from "./samplePins";

test("keeps every pin of a small list", () => {
  const pins = generatePlaces(300);
  expect(samplePins(pins)).toEqual(pins);
});

test("thins a large list", () => {
  expect(samplePins(generatePlaces(10_000)).length).toBeLessThan(2_000);
});

test("keeps the shade of every country", () => {
  const pins = generatePlaces(5_000);
  expect(computeFillOpacities(samplePins(pins))).toEqual(computeFillOpacities(pins));
});
