import { fireEvent, screen } from "@testing-library/react-native";

import { PARIS } from "../factories";
import { getCountryFill, getPlaceMarkers } from "../mapQueries";
import { dropPin, savePlace } from "../placeSheetQueries";
import { advanceTimers, renderApp } from "../renderApp";

beforeEach(async () => {
  await renderApp();
  await dropPin(PARIS);
  await savePlace("Café");
});

async function openTab(name: string) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTimers(0);
}

it("shows the pin", () => {
  expect(getPlaceMarkers().map(({ props }) => props.coordinate)).toEqual([PARIS]);
});

it("fills France at level 1", () => {
  expect(getCountryFill("FR")).toBe("rgba(232, 144, 44, 0.2)");
});

it("counts 1 country, 1 city and 1 place in Stats", async () => {
  await openTab("Stats");

  for (const name of ["1 country", "1 city", "1 place"]) {
    expect(screen.getByRole("group", { name })).toBeOnTheScreen();
  }
});

it("counts the place under All places in Lists", async () => {
  await openTab("Lists");

  expect(screen.getByRole("button", { name: /All places.*1 place/ })).toBeOnTheScreen();
});
