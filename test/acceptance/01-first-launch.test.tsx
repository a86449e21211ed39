import { fireEvent, screen } from "@testing-library/react-native";

import { getPlaceMarkers } from "../mapQueries";
import { renderApp } from "../renderApp";

test("the empty map shows its hint", async () => {
  await renderApp();

  expect(
    await screen.findByText("Long-press the map or import photos to add your first place."),
  ).toBeOnTheScreen();
  expect(getPlaceMarkers()).toEqual([]);
});

test("Lists shows exactly the four built-in lists", async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole("tab", { name: "Lists" }));

  const rows = await screen.findAllByRole("button", { name: /, 0 places$/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    "Memories, 0 places",
    "Nature, 0 places",
    "Travel, 0 places",
    "Restaurants, 0 places",
    "All places, 0 places",
  ]);
});
