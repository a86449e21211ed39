import { parseCoordinatePair, parseDegrees } from "./parseCoordinates";

describe("parseDegrees", () => {
  it.each([
    ["48.8566", 48.8566],
    ["48,8566", 48.8566],
    [" +48 ", 48],
    ["\u221233.8688", -33.8688],
    ["33.8688° S", -33.8688],
    ["s 33.8688", -33.8688],
    [`48°30'36"N`, 48.51],
    ["0", 0],
  ])("reads the latitude %p as %p", (text, expected) => {
    expect(parseDegrees(text, "latitude")).toBeCloseTo(expected, 9);
  });

  it.each(["", " ", "Paris", "48.8.5", "1e2", "0x10", "NaN", "48° E", "N 48 S", "48°61'"])(
    "refuses the latitude %p",
    (text) => {
      expect(parseDegrees(text, "latitude")).toBeNull();
    },
  );
});

describe("parseCoordinatePair", () => {
  it.each([
    ["48.8566, 2.3522", 48.8566, 2.3522],
    ["48.8566,2.3522", 48.8566, 2.3522],
    ["48.8566° N, 2.3522° E", 48.8566, 2.3522],
    ["48,8566 2,3522", 48.8566, 2.3522],
    ["48,8566, 2,3522", 48.8566, 2.3522],
    ["(48.8566;\u00a02.3522)\n", 48.8566, 2.3522],
    ["2.3522° E, 48.8566° N", 48.8566, 2.3522],
    ["38.7, \u22129.42", 38.7, -9.42],
    ["22.95° S 43.21° W", -22.95, -43.21],
    [`48°30'00"N 2°15'00"E`, 48.5, 2.25],
  ])("reads %p", (text, latitude, longitude) => {
    expect(parseCoordinatePair(text)).toEqual({ latitude, longitude });
  });

  it.each(["48,8566", "48.8566° N", "1,2,3", "48 N, 2 S", "Paris, France", ""])(
    "finds no pair in %p",
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});
