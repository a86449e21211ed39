import type * as Leaflet from "leaflet";
import type { NativeSyntheticEvent } from "react-native";
import type { LatLng, Point } from "react-native-maps";

export function toCoordinate(latLng: Leaflet.LatLng): LatLng {
  const { lat, lng } = latLng.wrap();
  return { latitude: lat, longitude: lng };
}

/** Returns `coordinate` in the copy of the world that is nearest the centre of `map`. */
export function toNearestLatLng(map: Leaflet.Map, coordinate: LatLng): Leaflet.LatLngTuple {
  const worldOffset = Math.round((map.getCenter().lng - coordinate.longitude) / 360);
  return [coordinate.latitude, coordinate.longitude + worldOffset * 360];
}

/** Builds the part of a react-native-maps event that handlers read. */
export function createMapEvent<const Fields extends object>(
  map: Leaflet.Map,
  latLng: Leaflet.LatLng,
  fields: Fields,
): NativeSyntheticEvent<{ coordinate: LatLng; position: Point } & Fields> {
  const { x, y } = map.latLngToContainerPoint(latLng);
  const nativeEvent = { coordinate: toCoordinate(latLng), position: { x, y }, ...fields };
  return { nativeEvent } as NativeSyntheticEvent<typeof nativeEvent>;
}
