import "../mockListLayout";

import { screen } from "@testing-library/react-native";

import { createTestRuntime } from "../createTestRuntime";
import { TOKYO } from "../factories";
import { getPlaceMarkers } from "../mapQueries";
import { readLivePlaces } from "../readLivePlaces";
import { pressButton } from "../pressButton";
import { renderApp } from "../renderApp";

async function openImport() {
  const runtime = await createTestRuntime();
  runtime.services.photoLibrary.setAssets([
    { creationTime: Date.UTC(2026, 8, 14, 10), exifTime: "2026:09:14 12:00:00" },
    { creationTime: Date.UTC(2026, 8, 10, 10), location: null },
    { creationTime: Date.UTC(2026, 8, 5, 22), exifTime: "2026:09:06 07:00:00", location: TOKYO },
  ]);
  await renderApp({ runtime });
  await pressButton("Import photos");
  return runtime;
}

async function importAllPhotos() {
  const runtime = await openImport();
  await pressButton("Select all, September 2026");
  await pressButton("Import 2 photos");
  await screen.findByText("2 places added");
  return runtime;
}

test("the photo without GPS shows as No location and cannot be selected", async () => {
  await openImport();

  expect(await screen.findByText("No location")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /No location/ })).toBeDisabled();
});

test("the two photos with GPS become places with their dates and cities", async () => {
  const runtime = await importAllPhotos();

  const places = readLivePlaces(runtime).map(({ visitedAt, title }) => `${visitedAt} ${title}`);
  expect(places.sort()).toEqual(["2026-09-06 Tokyo", "2026-09-14 Paris"]);
});

test("the summary counts the photo without GPS", async () => {
  await importAllPhotos();

  expect(screen.getByText("1 without location")).toBeOnTheScreen();
});

test("the summary leads to the map with the new pins", async () => {
  await importAllPhotos();

  await pressButton("Show on map");

  expect(screen.getByRole("button", { name: "Import photos" })).toBeOnTheScreen();
  expect(getPlaceMarkers()).toHaveLength(2);
});
