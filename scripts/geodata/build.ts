import { buildCountryNames, buildLookupPolygons } from "./countries";
import { writeJson, writeText } from "./files";
import { buildFills } from "./fills";
import { buildCityLabels } from "./labels";
import { readLand, simplifyLand } from "./land";
import { buildWorldOutline } from "./outline";
import { formatTownTable, readTowns } from "./towns";

const towns = readTowns();
const lookupPolygons = await buildLookupPolygons();
const coarseLand = await readLand("world-atlas/land-50m.json");
const detailedLand = await readLand("world-atlas/land-10m.json");
const fills = await buildFills(lookupPolygons, coarseLand, detailedLand);

writeJson("assets/geo/country-names.json", buildCountryNames());
writeJson("assets/geo/countries.json", fills);
writeJson("assets/geo/world-outline.json", await buildWorldOutline(fills));
writeJson("dev/map/data/cities.json", buildCityLabels(towns));
writeJson("server/roamink/geo/data/country-names.json", buildCountryNames());
writeJson("server/roamink/geo/data/countries.json.gz", lookupPolygons);
writeJson("server/roamink/geo/data/land.json.gz", await simplifyLand(detailedLand));
writeText("server/roamink/geo/data/towns.tsv.gz", formatTownTable(towns));
