import { act, fireEvent, screen, within } from "@testing-library/react-native";
import type { LatLng } from "react-native-maps";

import type { MapCamera } from "@/services/MapComponents";

type Element = ReturnType<typeof screen.getByTestId>;

// The main map stays mounted, but hidden from screen readers, under a sheet or another screen.
const QUERY_OPTIONS = { includeHiddenElements: true };

function createEvent(coordinate: LatLng) {
  return { nativeEvent: { coordinate, position: { x: 0, y: 0 } }, stopPropagation: () => {} };
}

async function emitEvent(element: Element, eventName: string, payload: unknown) {
  await act(async () => fireEvent(element, eventName, payload));
}

export function getMainMap() {
  return screen.getByTestId("main-map", QUERY_OPTIONS);
}

export function getCamera(map = getMainMap()): MapCamera {
  return map.props.camera;
}

/** Returns the markers of single places, without clusters and the draft pin. */
export function getPlaceMarkers(map = getMainMap()) {
  return within(map).queryAllByTestId("place-marker", QUERY_OPTIONS);
}

export function getClusterMarkers(map = getMainMap()) {
  return within(map).queryAllByTestId("cluster-marker", QUERY_OPTIONS);
}

export function getCountryPolygons(countryCode: string, map = getMainMap()) {
  return within(map).queryAllByTestId(`country-fill-${countryCode}`, QUERY_OPTIONS);
}

/** Returns the fill as "rgba(232, 144, 44, 0.2)", or undefined. Fills load asynchronously. */
export function getCountryFill(countryCode: string, map = getMainMap()): string | undefined {
  return getCountryPolygons(countryCode, map)[0]?.props.fillColor;
}

export function getFilledCountryCodes(map = getMainMap()): string[] {
  const polygons = within(map).queryAllByTestId(/^country-fill-/, QUERY_OPTIONS);
  return [...new Set<string>(polygons.map(({ props }) => props.testID.slice(-2)))].sort();
}

export async function longPressMap(coordinate: LatLng, map = getMainMap()) {
  await emitEvent(map, "longPress", createEvent(coordinate));
}

export async function pressMap(coordinate: LatLng, map = getMainMap()) {
  await emitEvent(map, "press", createEvent(coordinate));
}

/** Pans and zooms as a finished gesture does. */
export async function moveCamera(camera: Partial<MapCamera>, map = getMainMap()) {
  await emitEvent(map, "cameraMove", camera);
}

export async function pressMarker(marker: Element) {
  await emitEvent(marker, "press", createEvent(marker.props.coordinate));
}

export async function dragMarker(marker: Element, coordinate: LatLng) {
  await emitEvent(marker, "dragEnd", createEvent(coordinate));
}
