import { captureScreenshot } from "../support/captureScreenshot";
import { openApp } from "../support/preview";
import { expect, test } from "../support/test";

test("an unknown link", async ({ page }) => {
  await openApp(page, "/nowhere");
  await expect(page.getByText("This page is off the map")).toBeVisible();
  await captureScreenshot(page, "not-found");
});

test("a journal that fails to open", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("settings", "{"));
  await page.goto("/");
  await expect(page.getByText("Your journal didn’t open")).toBeVisible();
  await captureScreenshot(page, "startup-failure");
});
