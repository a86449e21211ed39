import type { Page } from "@playwright/test";

import { findPoint, getCountryFill, getMainMap, moveCamera } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const BRUSSELS = { latitude: 50.8467, longitude: 4.3525 };

async function chooseAction(page: Page, name: string) {
  await page.getByRole("button", { name: "More" }).click();
  await page.getByTestId("action-menu").getByRole("button", { name }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "createPlaces", [{ title: "Café", ...PARIS }]);
  await expect(getCountryFill(page, "FR")).toBeAttached();
  await getMainMap(page).getByRole("button", { name: /Café/ }).click();
});

test("renames a place", async ({ page }) => {
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Café de Flore");
  await page.getByRole("button", { name: /^Save/ }).click();
  await expect(page.getByRole("heading", { name: "Café de Flore" })).toBeVisible();
});

test("moves a pin and looks its address up again", async ({ page }) => {
  await chooseAction(page, "Move pin");
  const map = page.getByTestId("picker-map");
  await moveCamera(map, BRUSSELS, 10);
  const { x, y } = await findPoint(map, BRUSSELS);
  await page.mouse.click(x, y);
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByText(/^Brussels, Belgium ·/)).toBeVisible();
});

test("deletes a place and brings it back with Undo", async ({ page }) => {
  await chooseAction(page, "Delete place");
  await page.getByTestId("confirm-dialog").getByRole("button", { name: "Delete place" }).click();
  await expect(getCountryFill(page, "FR")).not.toBeAttached();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(getCountryFill(page, "FR")).toBeAttached();
});
