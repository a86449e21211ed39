import { loadCountryShapes } from "./countryShapes";

async function getPolygons(countryCode) {
  return (await loadCountryShapes()).get(countryCode);
}

async function getAllRings() {
  const polygons = [...(await loadCountryShapes()).values()].flat();
  return polygons.flatMap(({ coordinates, holes }) => [coordinates, ...holes]);
}

describe("loadCountryShapes", () => {
  it("returns the same shapes on every call", async () => {
    const [first, second] = await Promise.all([loadCountryShapes(), loadCountryShapes()]);

    expect(second).toBe(first);
  });

  it.each(["FR", "NO", "XK", "LI", "MV", "VA"])("has a shape for %s", async (countryCode) => {
    expect(await getPolygons(countryCode)).not.toHaveLength(0);
  });

  it("keeps French Guiana out of France", async () => {
    const vertices = (await getPolygons("FR")).flatMap(({ coordinates }) => coordinates);

    expect(vertices.filter(({ longitude }) => longitude > -55 && longitude < -50)).toEqual([]);
  });

  it("cuts Lesotho out of South Africa along the same border", async () => {
    const [lesotho] = await getPolygons("LS");
    const [hole] = (await getPolygons("ZA")).flatMap(({ holes }) => holes);

    expect(hole).toEqual(expect.arrayContaining(lesotho.coordinates));
  });

  it("has no edge that Google Maps would draw the other way round the globe", async () => {
    const longEdges = (await getAllRings()).flatMap((ring) =>
      ring.slice(1).filter((end, index) => Math.abs(end.longitude - ring[index].longitude) >= 180),
    );

    expect(longEdges).toEqual([]);
  });

  it("keeps every vertex off the antimeridian and inside Web Mercator", async () => {
    const outliers = (await getAllRings())
      .flat()
      .filter(
        ({ latitude, longitude }) => Math.abs(latitude) > 85.05 || Math.abs(longitude) >= 180,
      );

    expect(outliers).toEqual([]);
  });
});
