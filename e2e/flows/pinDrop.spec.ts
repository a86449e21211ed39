import type { Page } from "@playwright/test";

import { getCountryFill, getMainMap, longPressMap } from "../support/map";
import { openApp, restartApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const LEVEL_1_FILL = "rgba(232, 144, 44, 0.2)";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

function getCafePin(page: Page) {
  return getMainMap(page).getByRole("button", { name: /Café/ });
}

async function startCafe(page: Page) {
  await longPressMap(page, PARIS);
  await page.getByLabel("Title").fill("Café");
}

test("a pin dropped on Paris and the fill of France survive a restart", async ({ page }) => {
  await openApp(page);
  await startCafe(page);
  await expect(page.getByText("Paris, Île-de-France, France")).toBeVisible();
  await getButton(page, "Save place").click();
  await expect(page.getByText("First place in France")).toBeVisible();

  await restartApp(page);

  await expect(getCafePin(page)).toBeVisible();
  await expect(getCountryFill(page, "FR")).toHaveAttribute("data-fill-color", LEVEL_1_FILL);
});

test("a place saved offline fills its country after reconnecting", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "goOffline");
  await startCafe(page);
  await getButton(page, "Save place").click();
  await expect(page.getByText("The address will follow", { exact: true })).toBeVisible();

  await runDevCommand(page, "goOnline");

  await expect(getCountryFill(page, "FR")).toHaveAttribute("data-fill-color", LEVEL_1_FILL);
});

test("a draft reopens after a restart", async ({ page }) => {
  await openApp(page);
  await startCafe(page);

  await restartApp(page);

  await expect(page.getByLabel("Title")).toHaveValue("Café");
});

test("dragging the pin on the expanded map moves it by that distance", async ({ page }) => {
  await openApp(page, "/place/new?latitude=0&longitude=20");
  await getButton(page, "Expand map").click();
  const pin = page.getByRole("img", { name: "Pin" });
  await pin.hover();
  const { x, y, width, height } = (await pin.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 100, y + height / 2, { steps: 50 });
  await page.mouse.up();
  await getButton(page, "Confirm").click();

  // At zoom 6, 100 points are 2.2° of longitude; the gesture starts after the first few.
  await expect(getButton(page, /^Edit coordinates, -?0\.00000, 22\.[12]/)).toBeVisible();
});

for (const timezoneId of ["Pacific/Pago_Pago", "Pacific/Kiritimati"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a visit date stays the same day when it is picked and edited", async ({ page }) => {
      await openApp(page);
      const places = await runDevCommand(page, "createPlaces", [{ visitedAt: "2025-12-20" }]);
      const editPath = `/place/${(places as { id: string }[])[0]?.id}/edit`;
      await runDevCommand(page, "navigate", editPath);
      await getButton(page, "Visit date, 20 Dec 2025").click();
      await page.getByRole("radio", { name: "3 December 2025", exact: true }).click();
      await getButton(page, "Done").click();
      await getButton(page, "Save place").click();
      await expect(page.getByText("Changes saved")).toBeVisible();

      await restartApp(page, editPath);

      await expect(getButton(page, "Visit date, 3 Dec 2025")).toBeVisible();
    });
  });
}
