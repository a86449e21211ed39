import { buildDotPath, buildFillPaths, getOffset, getViewport } from "./worldOutline";

const BOUNDS = { west: -20, south: -20, east: 20, north: 20 };
const WORLD_SCALE = 0.1;

describe("getViewport", () => {
  it("fills a wide box from west to east", () => {
    const viewport = getViewport(BOUNDS, { width: 400, height: 100 });

    expect(getOffset({ latitude: 0, longitude: 20 }, viewport).left).toBeCloseTo(400);
  });

  it("fills a tall box from north to south", () => {
    const viewport = getViewport(BOUNDS, { width: 100, height: 400 });

    expect(getOffset({ latitude: -20, longitude: 0 }, viewport).top).toBeCloseTo(400);
  });
});

describe("buildFillPaths", () => {
  it("skips an unknown country code", () => {
    expect(buildFillPaths(new Map([["ZZ", 1]])).size).toBe(0);
  });
});

describe("buildDotPath", () => {
  it("marks a country too small to see", () => {
    expect(buildDotPath(["SG"], WORLD_SCALE)).not.toBe("");
  });

  it("leaves a large country unmarked", () => {
    expect(buildDotPath(["FR"], WORLD_SCALE)).toBe("");
  });
});
