import { act, fireEvent, screen } from "@testing-library/react-native";

import { createTestRuntime } from "../createTestRuntime";
import { buildPlaceFields, PARIS, TOKYO } from "../factories";
import { grantPremium } from "../grantPremium";
import { parseGpx } from "../parseGpx";
import { pressButton } from "../pressButton";
import { advanceTimers, renderApp } from "../renderApp";

const COORDINATES = [PARIS, TOKYO, { latitude: -22.9068, longitude: -43.1729 }];

async function openExport({ isPremium = true, coordinates = COORDINATES } = {}) {
  const runtime = await createTestRuntime();
  if (isPremium) await grantPremium(runtime);
  for (const coordinate of coordinates) {
    runtime.journal.places.create(buildPlaceFields(coordinate));
    runtime.services.clock.advance(1);
  }
  await renderApp({ runtime, initialUrl: "/export" });
  return runtime.services.documents;
}

it("exports 3 places as 3 GPX waypoints with their coordinates", async () => {
  const documents = await openExport();

  fireEvent.press(screen.getByRole("radio", { name: /^GPX/ }));
  await pressButton("Export GPX");

  await screen.findByRole("heading", { name: "Your export is ready" });
  expect(documents.sharedDocuments).toMatchObject([{ fileName: "roamink-places-2026-10-15.gpx" }]);
  expect(parseGpx(documents.sharedDocuments[0]!.text)).toMatchObject([
    { lat: "48.8566", lon: "2.3522" },
    { lat: "35.6812", lon: "139.7671" },
    { lat: "-22.9068", lon: "-43.1729" },
  ]);
});

it("opens the paywall on the free plan, and exports after the purchase", async () => {
  const documents = await openExport({ isPremium: false });

  await pressButton("Export CSV");
  await screen.findByText("Export is part of Premium.");
  expect(documents.sharedDocuments).toEqual([]);
  await pressButton("Buy yearly");

  await screen.findByRole("heading", { name: "Your export is ready" });
  expect(documents.sharedDocuments).toMatchObject([{ mimeType: "text/csv" }]);
});

it("names a full disk, and exports on a retry", async () => {
  const documents = await openExport();
  documents.writeError = new Error("ENOSPC");

  await pressButton("Export CSV");
  await screen.findByText(/There isn’t enough space/);
  documents.writeError = null;
  await pressButton("Retry");

  await screen.findByRole("heading", { name: "Your export is ready" });
  expect(documents.sharedDocuments).toHaveLength(1);
});

it("shares nothing after Cancel", async () => {
  const documents = await openExport();

  // Pressing without advancing the timers holds the export at its first redraw.
  await act(async () => void fireEvent.press(screen.getByRole("button", { name: "Export CSV" })));
  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  await advanceTimers(1_000);

  expect(screen.getByRole("button", { name: "Export CSV" })).toBeOnTheScreen();
  expect(documents.sharedDocuments).toEqual([]);
});

it("offers no export of an empty journal", async () => {
  await openExport({ coordinates: [] });
  expect(screen.getByRole("heading", { name: "Nothing to export yet" })).toBeOnTheScreen();
});
