import { buildCountryNames, buildLookupPolygons } from "./countries";
import { writeJson } from "./files";
import { buildFills } from "./fills";
import { buildCityLabels } from "./labels";
import { readLand } from "./land";
import { buildWorldOutline } from "./outline";
import { readTowns } from "./towns";

writeJson("assets/geo/country-names.json", buildCountryNames());
const towns = readTowns();
writeJson("dev/map/data/cities.json", buildCityLabels(towns));
const lookupPolygons = await buildLookupPolygons();
const coarseLand = await readLand("world-atlas/land-50m.json");
const detailedLand = await readLand("world-atlas/land-10m.json");
const fills = await buildFills(lookupPolygons, coarseLand, detailedLand);

writeJson("assets/geo/countries.json", fills);
writeJson("assets/geo/world-outline.json", await buildWorldOutline(fills));
