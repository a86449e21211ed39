import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import type { Place } from "@/db/records";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import {
  buildPlaceFields,
  PARIS,
  PARIS_ADDRESS,
  TOKYO,
  TOKYO_ADDRESS,
} from "../../../test/factories";
import { OPEN_SEA } from "../../../test/fakes/createFakeGeocodingApi";
import { moveCamera, pressMap } from "../../../test/mapQueries";
import { failNextWrite } from "../../../test/placeSheetQueries";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

let runtime: TestRuntime;
let place: Place;

beforeEach(async () => {
  runtime = await createTestRuntime();
  place = runtime.journal.places.create(buildPlaceFields());
  await renderApp({ runtime, initialUrl: `/place/${place.id}/move` });
});

const getMap = () => screen.getByTestId("picker-map");
const readPlace = () => runtime.journal.places.findById(place.id);

it.each([
  ["a tap", () => pressMap(TOKYO, getMap())],
  ["a pan", () => moveCamera({ center: TOKYO }, getMap())],
])("stores the position that %s chose, with its address", async (_gesture, movePin) => {
  await movePin();

  await pressButton("Confirm");

  expect(readPlace()).toMatchObject({ ...TOKYO, ...TOKYO_ADDRESS, geocodeState: "done" });
});

it("changes nothing on Cancel", async () => {
  await pressMap(TOKYO, getMap());

  await pressButton("Cancel");

  expect(readPlace()).toEqual(place);
});

it("does not take the camera's rounding for a move", async () => {
  await moveCamera({ center: { ...PARIS, latitude: PARIS.latitude + 0.00002 } }, getMap());

  await pressButton("Confirm");

  expect(readPlace()).toEqual(place);
});

it("keeps the second position's address when the first reply arrives last", async () => {
  const sendFirstReply = runtime.services.geocodingApi.deferNextReply();
  await pressMap(OPEN_SEA, getMap());
  await pressMap(TOKYO, getMap());

  await act(async () => sendFirstReply());
  await pressButton("Confirm");

  expect(readPlace()).toMatchObject(TOKYO_ADDRESS);
});

it("clears the old address when offline", async () => {
  act(() => runtime.services.network.setOnline(false));
  await pressMap(TOKYO, getMap());

  await pressButton("Confirm");

  expect(readPlace()).toMatchObject({ address: null, countryCode: null, geocodeState: "pending" });
});

it("restores the position and address on Undo", async () => {
  await pressMap(TOKYO, getMap());
  await pressButton("Confirm");

  await pressButton("Undo");

  expect(readPlace()).toMatchObject({ ...PARIS, ...PARIS_ADDRESS, geocodeState: "done" });
});

it("keeps the chosen position after a failed write", async () => {
  await pressMap(TOKYO, getMap());
  failNextWrite(runtime);

  await pressButton("Confirm");
  expect(screen.getByText("Couldn’t move the pin")).toBeOnTheScreen();
  await pressButton("Confirm");

  expect(readPlace()).toMatchObject(TOKYO);
});

it("says so when the place is deleted meanwhile", () => {
  act(() => void runtime.journal.places.remove(place.id));

  expect(screen.getByText("This place isn’t here")).toBeOnTheScreen();
});
