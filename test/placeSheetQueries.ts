import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Coordinate } from "@/lib/coordinates";

import { createTestRuntime, type TestRuntime } from "./createTestRuntime";
import { PARIS } from "./factories";
import { longPressMap } from "./mapQueries";
import { pressButton } from "./pressButton";
import { advanceTimers, renderApp } from "./renderApp";

export async function dropPin(coordinate: Coordinate = PARIS) {
  await longPressMap(coordinate);
  await advanceTimers(0);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

export async function savePlace(title: string) {
  await fillField("Title", title);
  await pressButton("Save place");
}

export async function pickVisitDate(date: string) {
  await pressButton(/^Visit date/);
  fireEvent(screen.getByTestId("date-picker"), "change", date);
  await pressButton("Done");
}

/** Drags the full-screen picker's pin by a distance in points. */
export async function dragPickerPin(translationX: number, translationY: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("picker-pin-drag"), [
      { state: State.ACTIVE, translationX, translationY },
      { state: State.END, translationX, translationY },
    ]),
  );
  await advanceTimers(0);
}

/** Kills the app and launches it again on the same phone. */
export async function relaunchApp({ services }: TestRuntime, initialUrl?: string) {
  // The new runtime loads first, because a killed app runs no clean-up that could store anything.
  const runtime = await createTestRuntime(services);
  screen.unmount();
  return renderApp({ runtime, initialUrl });
}

export function failNextWrite({ journal }: TestRuntime) {
  jest.spyOn(journal.database, "transaction").mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
}
