import "../mockListLayout";

import { screen } from "@testing-library/react-native";

import { createTestRuntime } from "../createTestRuntime";
import { fillLibrary, importLibrary } from "../photoHelpers";
import { readLivePlaces } from "../readLivePlaces";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

async function openImportAgain() {
  const runtime = await createTestRuntime();
  fillLibrary(runtime, 2);
  await importLibrary(runtime);
  return renderApp({ runtime, initialUrl: "/import" });
}

test("imported photos are marked in the grid", async () => {
  await openImportAgain();

  expect(await screen.findAllByText("Already added")).toHaveLength(2);
});

test("importing them again shows 2 already added and creates no place", async () => {
  const runtime = await openImportAgain();

  await pressButton("Select all, September 2026");
  await pressButton("Import 2 photos");

  expect(await screen.findByText("2 already added")).toBeOnTheScreen();
  expect(readLivePlaces(runtime)).toHaveLength(2);
});
