import type { Page } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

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
    ["failure", "couldn’t be opened", { isListingFailing: true }],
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

  await page.getByRole("checkbox", { name: "2 September 2026" }).click();
  await pressButton(page, "Import 1 photo");
  await captureState(page, "1 place added", "summary-single");

  await pressButton(page, "Import more photos");
  await page.getByRole("checkbox", { name: "2 September 2026" }).last().click();
  await pressButton(page, "Import 1 photo");
  await captureState(page, "No new places", "summary-already-added");

  await pressButton(page, "Import more photos");
  await pressButton(page, "Select all, September 2026");
  await page.getByRole("checkbox", { name: "20 June 2026" }).click();
  await page.getByRole("radio", { name: "Nature" }).click();
  await captureState(page, "Import 6 photos", "selection");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "hang" });
  await pressButton(page, "Import 6 photos");
  await captureState(page, "3 of 7", "progress");
  await pressButton(page, "Cancel");
  await captureState(page, "You cancelled", "summary-cancelled");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "error" });
  await runDevCommand(page, "goOffline");
  await pressButton(page, "Import the other 4 photos");
  await captureState(page, "couldn’t be imported", "summary-offline-failed");

  await runDevCommand(page, "setPhotoFaults", { "sample-5": "storageFull" });
  await pressButton(page, "Try 1 photo again");
  await captureState(page, "Your phone is full", "summary-storage-full");
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("permission, picker and summary", async ({ page }) => {
    await openApp(page);
    await openImport(page, {});
    await captureState(page, "Turn your photos into places", "small-permission");
    await pressButton(page, "Continue");
    await pressButton(page, "Select all, September 2026");
    await pressButton(page, "Import 5 photos");
    await captureState(page, "5 places added", "small-summary");
    await pressButton(page, "Import more photos");
    await page.getByRole("checkbox", { name: "21 September 2026" }).click();
    await captureState(page, "Import 1 photo", "small-selection");
  });
});
