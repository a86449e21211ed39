import { fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";

import { PARIS } from "./factories";
import { getPlaceMarkers, longPressMap } from "./mapQueries";

import "../index";

// Only native modules are mocked, and the route list that Metro would collect.
jest.mock("@/routeContext", () => ({
  routeContext: jest.requireActual("expo-router/testing-library").getMockContext("./app"),
}));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    linkingUri: "",
    expoConfig: jest
      .requireActual("../app.config")
      .createAppConfig(() => "https://api.example.org"),
  },
}));
jest.mock("expo-sqlite", () => jest.requireActual("./fakes/expoSqlite"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-media-library", () => ({}));
jest.mock("react-native-maps", () => {
  const { MapView, Marker, Polygon } = jest.requireActual("./fakes/FakeMap").fakeMapComponents;
  return { __esModule: true, default: MapView, PROVIDER_GOOGLE: "google", Marker, Polygon };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Offline, so that the test sends no request.
jest.mock("@react-native-community/netinfo", () => ({
  configure: () => undefined,
  addEventListener: (listener) => listener({ isConnected: false }),
}));

async function renderProductionEntry() {
  jest.useFakeTimers();
  const RootComponent = registerRootComponent.mock.calls[0][0];
  render(<RootComponent />);
  await screen.findByText("Long-press the map or import photos to add your first place.");
}

test("shows the map through the Google provider", async () => {
  await renderProductionEntry();
  expect(screen.UNSAFE_getByProps({ provider: "google" }).props.testID).toBe("main-map");
});

test("saves a place through the device adapters", async () => {
  await renderProductionEntry();
  await longPressMap(PARIS);
  fireEvent.changeText(await screen.findByLabelText("Title"), "Café");
  fireEvent.press(screen.getByRole("button", { name: "Save place" }));
  await screen.findByRole("button", { name: "Undo" });
  expect(getPlaceMarkers()).toHaveLength(1);
});
