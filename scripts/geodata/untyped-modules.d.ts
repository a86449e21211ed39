declare module "mapshaper" {
  const mapshaper: {
    applyCommands(
      commands: string,
      inputFiles: Record<string, string>,
    ): Promise<Record<string, Buffer | string>>;
  };
  export default mapshaper;
}

declare module "d3-geo-projection" {
  import type { GeoProjection } from "d3-geo";
  import type { GeoJSON } from "geojson";

  export function geoProject<T extends GeoJSON>(object: T, projection: GeoProjection): T;
}
