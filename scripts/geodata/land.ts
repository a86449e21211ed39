import { geoArea, geoEquirectangular } from "d3-geo";
import { geoProject } from "d3-geo-projection";
import type { FeatureCollection } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { readSourceJson } from "./files";
import { type Area, getPolygons, mapRings, runMapshaper } from "./geometry";

export type LandCollection = FeatureCollection<Area>;

const HEMISPHERE_STERADIANS = 2 * Math.PI;

/** Cuts along the antimeridian and keeps degrees, but with y pointing south as geoProject requires. */
const antimeridianCut = geoEquirectangular()
  .scale(180 / Math.PI)
  .translate([0, 0])
  .precision(0);

/** Reads spherical TopoJSON as planar land masses, one feature each. */
export function readLand(packagePath: string): Promise<LandCollection> {
  const topology = readSourceJson<Topology<{ land: GeometryCollection }>>(packagePath);
  const polygons = feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => getPolygons(geometry as Area))
    // A few islets are wound backwards, which on a sphere means everything but the islet.
    .filter((coordinates) => geoArea({ type: "Polygon", coordinates }) < HEMISPHERE_STERADIANS);
  const spherical: LandCollection = {
    type: "FeatureCollection",
    features: polygons.map((coordinates) => ({
      type: "Feature",
      geometry: { type: "Polygon", coordinates },
      properties: {},
    })),
  };
  const land = mapRings(geoProject(spherical, antimeridianCut), (ring) =>
    ring.map(([x, y]) => [x!, -y!]),
  );
  return runMapshaper({ land }, ["-explode"], 0.00001);
}

/** Coarse outlines that keep every island, for the server's distance-to-land test. */
export async function simplifyLand(land: LandCollection): Promise<LandCollection> {
  const simplified = await runMapshaper(
    { land },
    ["-simplify dp interval=5km keep-shapes"],
    0.0001,
  );
  // A few source rings have no area, and mapshaper writes a null geometry for them.
  return { ...simplified, features: simplified.features.filter(({ geometry }) => geometry) };
}
