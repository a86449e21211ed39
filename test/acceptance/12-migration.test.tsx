import { screen } from "@testing-library/react-native";

import { LEGACY_STORAGE_KEY } from "@/features/migration/readLegacyStore";

import { generateLegacyEntries } from "../../dev/sample/generateLegacyEntries";
import { createTestRuntime } from "../createTestRuntime";
import { PARIS } from "../factories";
import { getMainMap, getPlaceMarkers, longPressMap } from "../mapQueries";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

async function launchWithLegacyStore(text: string) {
  const runtime = await createTestRuntime();
  await runtime.services.keyValueStorage.setItem(LEGACY_STORAGE_KEY, text);
  return renderApp({ runtime });
}

it("brings over 200 places on the free plan, and then a new one opens the paywall", async () => {
  const entries = generateLegacyEntries(200).map((entry, index) => ({
    ...entry,
    lat: 48 + index / 1_000,
    lng: 2,
  }));
  await launchWithLegacyStore(JSON.stringify(entries));

  await screen.findByRole("heading", { name: "200 places brought over." });
  await pressButton("Continue");
  expect(getPlaceMarkers()).toHaveLength(200);
  await longPressMap(PARIS);

  expect(await screen.findByRole("heading", { name: "Room for every place" })).toBeOnTheScreen();
});

it("runs only once", async () => {
  const { services } = await launchWithLegacyStore(JSON.stringify(generateLegacyEntries(1)));
  await screen.findByRole("heading", { name: "1 place brought over." });
  screen.unmount();

  await renderApp({ runtime: await createTestRuntime(services) });

  expect(getMainMap()).toBeTruthy();
});

it("names an entry that it could not use", async () => {
  await launchWithLegacyStore('[{"name":"Atlantis"}]');
  expect(await screen.findByText("1 entry has no usable position")).toBeOnTheScreen();
  expect(screen.getByText(/^Atlantis/)).toBeOnTheScreen();
});

it("opens the app after an unreadable store, and leaves migrationDone false", async () => {
  const { stores } = await launchWithLegacyStore("[{");

  await screen.findByRole("heading", { name: "Couldn’t bring your places over" });
  await pressButton("Continue");

  expect(getMainMap()).toBeTruthy();
  expect(stores.settings.getState().migrationDone).toBe(false);
});

it("reads the store again on Retry", async () => {
  const { services } = await launchWithLegacyStore("[{");
  await screen.findByRole("heading", { name: "Couldn’t bring your places over" });

  await services.keyValueStorage.setItem(LEGACY_STORAGE_KEY, '[{"lat":1,"lng":2}]');
  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "1 place brought over." })).toBeOnTheScreen();
});

it("goes straight to the map on a fresh install", async () => {
  await renderApp();
  expect(getMainMap()).toBeTruthy();
});
