import { fireEvent, render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { Text } from "react-native";

import { createHeadlessServices } from "../../../test/createHeadlessServices";
import { StartupGate } from "./StartupGate";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

beforeEach(() => SplashScreen.hide.mockClear());

function renderGate(services) {
  render(
    <StartupGate services={services}>
      <Text>Journal</Text>
    </StartupGate>,
  );
}

test("opens the journal on Retry after the database failed to open", async () => {
  const services = createHeadlessServices();
  jest.spyOn(services, "openDatabase").mockRejectedValueOnce(new Error("database is locked"));
  renderGate(services);
  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));
  expect(await screen.findByText("Journal")).toBeOnTheScreen();
});

test("hides the splash screen to show a startup failure", async () => {
  const services = createHeadlessServices();
  jest.spyOn(services, "openDatabase").mockRejectedValueOnce(new Error("database is locked"));
  renderGate(services);
  await screen.findByRole("button", { name: "Retry" });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("leaves unreadable settings as they are", async () => {
  const services = createHeadlessServices();
  await services.keyValueStorage.setItem("settings", '{"mapStyle":');
  renderGate(services);
  await screen.findByText("Your journal didn’t open");
  expect(await services.keyValueStorage.getItem("settings")).toBe('{"mapStyle":');
});
