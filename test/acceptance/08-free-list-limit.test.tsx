import { screen } from "expo-router/testing-library";

import { createTestRuntime } from "../createTestRuntime";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

async function startNewList(existingNames) {
  const runtime = await createTestRuntime();
  for (const name of existingNames) runtime.journal.lists.create({ name, color: "#A8730A" });
  await renderApp({ runtime, initialUrl: "/lists" });
  await pressButton("New list");
}

it("opens the paywall for a third custom list", async () => {
  await startNewList(["Coffee", "Beaches"]);

  expect(screen).toHavePathname("/paywall");
  expect(screen.getByText("You have used your 2 free lists.")).toBeOnTheScreen();
});

it("opens the list editor for a second custom list", async () => {
  await startNewList(["Coffee"]);

  expect(screen).toHavePathname("/list-editor");
});

it("continues to the list editor after the purchase", async () => {
  await startNewList(["Coffee", "Beaches"]);

  await pressButton("Buy yearly");

  expect(screen).toHavePathname("/list-editor");
});
