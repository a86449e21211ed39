// Declared so that tsc does not infer a type from the 1.2 MB file.
declare const countries: {
  type: "FeatureCollection";
  features: {
    type: "Feature";
    properties: { countryCode: string };
    geometry: { type: "MultiPolygon"; coordinates: [longitude: number, latitude: number][][][] };
  }[];
};

export default countries;
