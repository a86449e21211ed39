import type { Page } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/test";

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreenshot(page, `import-${name}`);
}

async function openImport(page: Page, library: object): Promise<void> {
  await runDevCommand(page, "configurePhotoLibrary", library);
  await runDevCommand(page, "navigate", "/import");
}

test("permission and library states", async ({ page }) => {
  await openApp(page);
  await openImport(page, { requestResult: "denied" });
  await captureState(page, "Turn your photos into places", "permission");
  await pressButton(page, "Continue");
  await captureState(page, "Open Settings", "denied");

  const states = [
    ["limited", "Select more", { permission: "limited" }],
    ["limited-empty", "No photos shared yet", { sharedAssetCount: 0 }],
    ["empty", "No photos yet", { permission: "granted", assets: [] }],
    ["failure", "couldn’t be opened", { listingFault: "error" }],
    ["loading", "Opening your photos", { listingFault: "hang" }],
  ] as const;
  for (const [name, text, library] of states) {
    await pressButton(page, "Close");
    await openImport(page, library);
    await captureState(page, text, name);
  }
});

test("picker, progress and summaries", async ({ page }) => {
  await openApp(page);
  await openImport(page, { permission: "granted" });
  await captureState(page, "No location", "grid");

  await page.getByRole("checkbox", { name: "Photo, 2 September 2026" }).click();
  await pressButton(page, "Import 1 photo");
  await captureState(page, "1 place added", "summary-single");

  await pressButton(page, "Import more photos");
  await page.getByRole("checkbox", { name: "Photo, 2 September 2026" }).click();
  await pressButton(page, "Import 1 photo");
  await captureState(page, "No new places", "summary-already-added");

  await pressButton(page, "Import more photos");
  await pressButton(page, "Select all, September 2026");
  await page.getByRole("radio", { name: "Nature" }).click();
  await captureState(page, "Import 5 photos", "selection");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "hang" });
  await pressButton(page, "Import 5 photos");
  await captureState(page, "3 of 5", "progress");
  await pressButton(page, "Cancel");
  await captureState(page, "You cancelled", "summary-cancelled");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "error" });
  await runDevCommand(page, "goOffline");
  await pressButton(page, "Import the other 2 photos");
  await captureState(page, "couldn’t be imported", "summary-offline-failed");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "storageFull" });
  await pressButton(page, "Try 1 photo again");
  await captureState(page, "Your phone is full", "summary-storage-full");
});

test("a full import and the free limit", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "createPlaces", Array(40).fill({ countryCode: "FR" }));
  await openImport(page, { permission: "granted" });
  await pressButton(page, "Select all, September 2026");
  await pressButton(page, "Import 5 photos");
  await captureState(page, "5 places added", "summary");

  await pressButton(page, "Import more photos");
  await pressButton(page, "Select all, June 2026");
  // Sync can add places after the photos were selected.
  await runDevCommand(page, "createPlaces", Array(3).fill({ countryCode: "FR" }));
  await page.route("**/geo/reverse*", () => {});
  await pressButton(page, "Import 5 photos");
  await captureState(page, "Finding the cities", "finding-cities");
  await captureState(page, "Your free places are used up", "summary-limit");
});

test("the photo field", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "navigate", "/place/new?latitude=38.7&longitude=-9.42");
  await pressButton(page, "Add photo");
  await page.getByRole("button", { name: "Use photo’s location" }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "photo-field");

  await runDevCommand(page, "setPhotoFaults", { "sample-2": "error" });
  await pressButton(page, "Replace photo");
  await expect(page.getByText("That photo couldn’t be opened")).toBeVisible();
  await captureScreenshot(page, "photo-field-error");
});
