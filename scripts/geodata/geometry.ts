import type { FeatureCollection, MultiPolygon, Polygon, Position } from "geojson";
import mapshaper from "mapshaper";

export type Area = Polygon | MultiPolygon;
export type CountryCollection = FeatureCollection<Area, { countryCode: string }>;

/** Runs mapshaper `commands` on the named `layers` and returns the last targeted layer. */
export async function runMapshaper<T extends FeatureCollection = CountryCollection>(
  layers: Record<string, FeatureCollection>,
  commands: string[],
  precision: number,
): Promise<T> {
  const inputFiles = Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [`${name}.json`, JSON.stringify(layer)]),
  );
  const outputFiles = await mapshaper.applyCommands(
    [
      `-quiet -i ${Object.keys(inputFiles).join(" ")} combine-files`,
      ...commands,
      `-o output.json geojson-type=FeatureCollection precision=${precision}`,
    ].join(" "),
    inputFiles,
  );
  return JSON.parse(String(outputFiles["output.json"])) as T;
}

export function getPolygons(area: Area): Position[][][] {
  return area.type === "Polygon" ? [area.coordinates] : area.coordinates;
}

/** Transforms every ring. Each resulting geometry is a MultiPolygon. */
export function mapRings<Properties>(
  collection: FeatureCollection<Area, Properties>,
  transformRing: (ring: Position[]) => Position[],
): FeatureCollection<MultiPolygon, Properties> {
  const features = collection.features.map((feature) => ({
    ...feature,
    geometry: {
      type: "MultiPolygon" as const,
      coordinates: getPolygons(feature.geometry).map((rings) => rings.map(transformRing)),
    },
  }));
  return { ...collection, features };
}
