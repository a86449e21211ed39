import { screen } from "expo-router/testing-library";

import { createTestRuntime } from "../createTestRuntime";
import { createPlaces, TOKYO } from "../factories";
import { longPressMap } from "../mapQueries";
import { renderApp } from "../renderApp";

async function longPressWithPlaces(placeCount) {
  const runtime = await createTestRuntime();
  createPlaces(runtime.journal, placeCount);
  await renderApp({ runtime });
  await longPressMap(TOKYO);
  return runtime;
}

it("opens the paywall and creates no place when the free place limit is reached", async () => {
  const { stores } = await longPressWithPlaces(50);

  expect(screen).toHavePathname("/paywall");
  expect(screen.getByText("You have used all 50 free places.")).toBeOnTheScreen();
  expect(stores.pins.getState().pins.size).toBe(50);
});

it("opens New Place for the 50th place", async () => {
  await longPressWithPlaces(49);

  expect(screen).toHavePathname("/place/new");
});
