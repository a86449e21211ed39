import type { Page, Route } from "@playwright/test";

import backupFixture from "../../test/fixtures/backup-v1.json";
import { captureScreenshot } from "../support/captureScreenshot";
import { chooseBackup, launchWithLegacyStore, shareDocument } from "../support/documents";
import { pressButton } from "../support/pressButton";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshot(page, name);
}

async function openWithPremium(page: Page, path: string): Promise<void> {
  await openApp(page, path);
  await runDevCommand(page, "grantPremium");
}

test("export", async ({ page }) => {
  await openWithPremium(page, "/export");
  await captureState(page, "Nothing to export yet", "export-empty");
  await runDevCommand(page, "loadSampleJournal");
  await page.getByRole("radio", { name: "GPX" }).click();
  await captureState(page, "Export GPX", "export");

  await runDevCommand(page, "setStorageFault", "storageFull");
  await pressButton(page, "Export GPX");
  await captureState(page, "enough space", "export-failure");
  await runDevCommand(page, "setStorageFault", "stall");
  await pressButton(page, "Retry");
  await captureState(page, "Preparing your export", "export-progress");
  await runDevCommand(page, "setStorageFault", null);
  await captureState(page, "Your export is ready", "export-ready");
});

test("backup", async ({ page }) => {
  await openWithPremium(page, "/backup");
  await captureState(page, "Nothing to back up yet", "backup-empty");
  await runDevCommand(page, "loadSampleJournal");
  await captureState(page, "countries ·", "backup");

  await runDevCommand(page, "setStorageFault", "storageFull");
  await pressButton(page, "Create backup");
  await captureState(page, "enough space", "backup-failure");
  await runDevCommand(page, "createPlaces", [{ photoId: crypto.randomUUID() }]);
  await runDevCommand(page, "setStorageFault", "stall");
  await pressButton(page, "Cancel");
  await pressButton(page, "Create backup");
  await captureState(page, "Back up anyway", "backup-missing-photos");
  await pressButton(page, "Back up anyway");
  await captureState(page, "Making your backup", "backup-progress");
  await runDevCommand(page, "setStorageFault", null);
  await captureState(page, "Your backup is ready", "backup-ready");
});

test("restore", async ({ page }) => {
  await openWithPremium(page, "/backup");
  await runDevCommand(page, "loadSampleJournal");
  const { text } = await shareDocument(page, "Create backup");
  await pressButton(page, "Done");

  const refusals = [
    ["truncated", text.slice(0, 2_000), "cut short"],
    ["export", '{"format":"roamink-export"}', "is an export"],
    ["newer-version", text.replace('"version":1', '"version":2'), "newer version"],
    ["damaged", text.replace('"latitude":', '"latitude":9'), "damaged"],
    ["too-large", text.replace('"places":', '"places":99999'), "This one is larger"],
    ["not-a-backup", "title,latitude", "isn’t a Roamink backup"],
  ] as const;
  for (const [name, fileText, message] of refusals) {
    await chooseBackup(page, fileText);
    await captureState(page, message, `restore-${name}`);
  }

  const backup = JSON.parse(text);
  for (const place of backup.places.slice(0, 12)) place.id = crypto.randomUUID();
  // The fault stalls the restore only at a thumbnail that the phone does not have yet.
  backup.photos.at(-1).id = crypto.randomUUID();
  await runDevCommand(page, "setStorageFault", "stall");
  await chooseBackup(page, JSON.stringify(backup));
  await captureState(page, "Checking your backup", "restore-progress");
  await runDevCommand(page, "setStorageFault", null);
  await captureState(page, "Ready to restore", "restore-preview");
  await pressButton(page, "Restore");
  await captureState(page, "Replace duplicates?", "restore-duplicates");
  await runDevCommand(page, "setStorageFault", "stall");
  await pressButton(page, "Keep mine");
  await captureState(page, "Restoring your journal", "restore-merging");
  await runDevCommand(page, "setStorageFault", null);
  await captureState(page, "Backup restored", "restore-done");
});

test("migration", async ({ page }) => {
  const entries = Array.from({ length: 200 }, (_, index) => ({ lat: index / 10, lng: 2 }));
  await openApp(page);
  await launchWithLegacyStore(page, JSON.stringify(entries));
  await captureState(page, "200 places brought over.", "migration-done");

  await launchWithLegacyStore(page, "[{");
  await captureState(page, "Couldn’t bring your places over", "migration-failure");

  const photoUri = `data:image/jpeg;base64,${backupFixture.photos[0]?.thumbnail}`;
  await runDevCommand(page, "setLegacyStore", JSON.stringify([{ lat: 1, lng: 1, photoUri }]));
  await runDevCommand(page, "setStorageFault", "storageFull");
  await pressButton(page, "Retry");
  await captureState(page, "enough space", "migration-storage-full");

  // A photo whose request is not answered holds the migration at its entry.
  const heldRoute = new Promise<Route>((resolve) => void page.route("**/legacy.jpg", resolve));
  const flawedEntries = [
    ...entries.slice(0, 136),
    { lat: 1, lng: 1, photoUri: "/legacy.jpg", note: "x".repeat(5_001) },
    ...entries.slice(140),
    ...["Grandma’s garden", "嵐山の竹林の小径".repeat(8), ""].map((name) => ({ name })),
  ];
  await launchWithLegacyStore(page, JSON.stringify(flawedEntries));
  await captureState(page, "Bringing your places over", "migration-progress");
  await (await heldRoute).abort();
  await captureState(page, "197 places brought over.", "migration-notices");
});
