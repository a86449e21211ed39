import { screen } from "@testing-library/react-native";

import { STAGING_DIRECTORY } from "@/features/backup/stagedThumbnails";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import { createBackupText, createPhotoPlace } from "../../../test/documents";
import { grantPremium } from "../../../test/grantPremium";
import { pressButton } from "../../../test/pressButton";
import { renderApp } from "../../../test/renderApp";

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openBackupWithPremium() {
  await grantPremium(runtime);
  await renderApp({ runtime, initialUrl: "/backup" });
}

it.each(["Create backup", "Choose a backup"])(
  "opens the paywall for %s on the free plan",
  async (name) => {
    await createPhotoPlace(runtime);
    await renderApp({ runtime, initialUrl: "/backup" });
    await pressButton(name);
    expect(await screen.findByText("Backup and restore are part of Premium.")).toBeOnTheScreen();
  },
);

it("says how many thumbnails are missing before it backs up", async () => {
  await createPhotoPlace(runtime, { thumbnailState: "pendingDownload" });
  await openBackupWithPremium();

  await pressButton("Create backup");
  await screen.findByRole("heading", { name: "1 photo isn’t on this phone yet" });
  expect(runtime.services.documents.sharedDocuments).toEqual([]);
  await pressButton("Back up anyway");

  expect(await screen.findByText("roamink-backup-2026-10-15.json")).toBeOnTheScreen();
});

it.each([
  ["Replace", "Café"],
  ["Keep mine", "Renamed"],
])("asks about duplicates, and %s leaves the title %s", async (answer, expectedTitle) => {
  const { place } = await createPhotoPlace(runtime);
  runtime.services.documents.pickedText = await createBackupText(runtime);
  runtime.journal.places.update(place.id, { title: "Renamed" });
  await openBackupWithPremium();

  await pressButton("Choose a backup");
  await pressButton("Restore");
  await screen.findByRole("heading", { name: "Replace duplicates?" });
  await pressButton(answer);

  await screen.findByRole("heading", { name: "Backup restored" });
  expect(runtime.journal.places.findById(place.id)?.title).toBe(expectedTitle);
});

it("removes the thumbnails that it read when the user goes back instead of restoring", async () => {
  await createPhotoPlace(runtime);
  runtime.services.documents.pickedText = await createBackupText(runtime);
  await openBackupWithPremium();
  await pressButton("Choose a backup");
  await screen.findByText("Backup from 15 October 2026");

  await pressButton("Back");

  expect(runtime.services.files.listFiles(STAGING_DIRECTORY)).toEqual([]);
});

it("removes the thumbnails of an interrupted restore at launch", async () => {
  await runtime.services.files.writeBytes(`${STAGING_DIRECTORY}/stray`, Uint8Array.of(1));
  await openBackupWithPremium();
  expect(runtime.services.files.listFiles(STAGING_DIRECTORY)).toEqual([]);
});

it("names the cause when a file is refused", async () => {
  runtime.services.documents.pickedText = '{"format":"roamink-backup","version":2}';
  await openBackupWithPremium();
  await pressButton("Choose a backup");
  expect(await screen.findByText(/newer version.*Your journal hasn’t changed/)).toBeOnTheScreen();
});
