import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { getMainMap, longPressMap } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { openLoginPage, signIn } from "../support/signIn";
import { expect, test } from "../support/test";

const PARIS = { latitude: 48.8566, longitude: 2.3522 };

async function openSignedIn(page: Page, subject: string): Promise<void> {
  await openApp(page, "/sync");
  await signIn(page, subject);
  await expect(page.getByRole("heading", { name: "Synced" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
}

test("a place with a photo appears on another device without a reload", async ({
  page,
  browser,
}) => {
  test.slow();
  const subject = randomUUID();
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  for (const device of [page, otherPage]) await openSignedIn(device, subject);

  await longPressMap(page, PARIS);
  await page.getByRole("textbox", { name: "Title" }).fill("Café");
  await page.getByRole("button", { name: "Add photo" }).click();
  await expect(page.getByRole("button", { name: "Replace photo" })).toBeVisible();
  await page.getByRole("button", { name: "Save place" }).click();

  await getMainMap(otherPage).getByRole("button", { name: /Café/ }).click();
  const photo = otherPage.getByRole("img", { name: "Photo of Café" });
  await expect(photo).toHaveJSProperty("naturalWidth", 512);
  await otherContext.close();
});

test.describe("from UTC+14 to UTC-11", () => {
  test.use({ timezoneId: "Pacific/Kiritimati" });

  test("a synced visit date stays the same day", async ({ page, browser }) => {
    test.slow();
    const subject = randomUUID();
    const otherContext = await browser.newContext({ timezoneId: "Pacific/Pago_Pago" });
    const otherPage = await otherContext.newPage();
    for (const device of [page, otherPage]) await openSignedIn(device, subject);

    await runDevCommand(page, "createPlaces", [{ title: "Café", visitedAt: "2025-12-03" }]);

    await getMainMap(otherPage).getByRole("button", { name: /Café/ }).click();
    await expect(otherPage.getByText(/\b3 Dec(ember)? 2025/).first()).toBeVisible();
    await otherContext.close();
  });
});

test("cancelling at the issuer leaves sync off and keeps the journal", async ({ page }) => {
  await openApp(page, "/sync");
  await runDevCommand(page, "createPlaces", [{ title: "Café" }]);
  await openLoginPage(page);
  await page.getByRole("link", { name: "Cancel" }).click();
  await page.waitForURL("/sync", { timeout: 120_000 });
  await expect(page.getByText("Sign-in cancelled")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getMainMap(page).getByRole("button", { name: /Café/ })).toBeAttached();
});
