import { act, screen } from "@testing-library/react-native";

import { createTestRuntime, type TestRuntime } from "../createTestRuntime";
import { PARIS_ADDRESS } from "../factories";
import { getFilledCountryCodes } from "../mapQueries";
import { dropPin, relaunchApp, savePlace } from "../placeSheetQueries";
import { readLivePlaces } from "../readLivePlaces";
import { advanceTimers, renderApp } from "../renderApp";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.services.network.setOnline(false);
  await renderApp({ runtime });
  await dropPin();
  await savePlace("Café");
});

async function reconnect() {
  act(() => runtime.services.network.setOnline(true));
  await advanceTimers(100);
}

it("saves the place as pending", () => {
  expect(readLivePlaces(runtime)).toMatchObject([{ geocodeState: "pending", address: null }]);
  expect(screen.getByText("The address will follow")).toBeOnTheScreen();
});

it("fills in the address and the country after reconnecting", async () => {
  await reconnect();

  expect(readLivePlaces(runtime)).toMatchObject([{ geocodeState: "done", ...PARIS_ADDRESS }]);
  expect(getFilledCountryCodes()).toEqual(["FR"]);
});

it("fills in the address after a restart", async () => {
  runtime = await relaunchApp(runtime);

  await reconnect();

  expect(readLivePlaces(runtime)).toMatchObject([PARIS_ADDRESS]);
});
