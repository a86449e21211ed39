import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";

import { createTestRuntime } from "../createTestRuntime";
import { createPlaces, TOKYO, TOKYO_ADDRESS } from "../factories";
import { getCountryFill } from "../mapQueries";
import { renderApp } from "../renderApp";

it("fills a country of 5 places with the chosen colour at opacity 0.5", async () => {
  const runtime = await createTestRuntime();
  createPlaces(runtime.journal, 5, { ...TOKYO, ...TOKYO_ADDRESS });
  await renderApp({ runtime });

  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Settings" })));
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Green" })));
  await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Map" })));

  await waitFor(() => expect(getCountryFill("JP")).toBe("rgba(44, 138, 87, 0.5)"));
});
