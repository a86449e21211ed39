import { randomUUID } from "node:crypto";

import { getMainMap, longPressMap } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { openLoginPage, signIn } from "../support/signIn";
import { expect, test } from "../support/test";

const PARIS = { latitude: 48.8566, longitude: 2.3522 };

test("a place with a photo appears on another device without a reload", async ({
  page,
  browser,
}) => {
  test.slow();
  const subject = randomUUID();
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  for (const device of [page, otherPage]) {
    await openApp(device, "/sync");
    await signIn(device, subject);
    await expect(device.getByRole("heading", { name: "Synced" })).toBeVisible();
    await device.getByRole("button", { name: "Back" }).click();
  }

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
