import { act, fireEvent, renderHook, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";

import { SnackbarHost } from "./SnackbarHost";
import {
  SNACKBAR_ACTION_TIMEOUT_MS,
  SNACKBAR_TIMEOUT_MS,
  SnackbarProvider,
} from "./SnackbarProvider";
import { useSnackbar } from "./useSnackbar";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

function Wrapper({ children }) {
  return (
    <SnackbarProvider>
      {children}
      <SnackbarHost />
    </SnackbarProvider>
  );
}

function showMessages(...messages) {
  const { result } = renderHook(useSnackbar, { wrapper: Wrapper });
  act(() => messages.forEach((message) => result.current.show(message)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

it("hides a message after its timeout", () => {
  showMessages({ title: "Saved" });
  expect(screen.getByText("Saved")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(SNACKBAR_TIMEOUT_MS));

  expect(screen.queryByText("Saved")).toBeNull();
});

it("keeps a message with an action for longer", () => {
  showMessages({ title: "Deleted", action: { label: "Undo", onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(SNACKBAR_TIMEOUT_MS));

  expect(screen.getByText("Deleted")).toBeOnTheScreen();
});

it("calls onExpire when a message times out", () => {
  const onExpire = jest.fn();
  showMessages({ title: "Deleted", onExpire });

  act(() => jest.advanceTimersByTime(SNACKBAR_TIMEOUT_MS));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

it("calls onExpire when another message replaces it", () => {
  const onExpire = jest.fn();

  showMessages({ title: "Deleted", onExpire }, { title: "Saved" });

  expect(onExpire).toHaveBeenCalledTimes(1);
});

it("runs the action instead of onExpire when the action is pressed", () => {
  const onPress = jest.fn();
  const onExpire = jest.fn();
  showMessages({ title: "Deleted", action: { label: "Undo", onPress }, onExpire });

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  act(() => jest.advanceTimersByTime(SNACKBAR_ACTION_TIMEOUT_MS));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(onExpire).not.toHaveBeenCalled();
});

it("draws nothing on a screen that is not focused", () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  showMessages({ title: "Saved" });

  expect(screen.queryByText("Saved")).toBeNull();
});
