import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTimers } from "./renderApp";

/** Presses the button named `name`, and lets the promises and navigation that it starts finish. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTimers(0);
}
