import { longPressMap } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const LISBON = { latitude: 38.72, longitude: -9.14 };

test("returns to the same pin after a purchase at the free place limit", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "createPlaces", Array(50).fill({ countryCode: "FR" }));

  await longPressMap(page, LISBON, 12);
  await expect(page.getByText("You have used all 50 free places.")).toBeVisible();
  await page.getByRole("button", { name: "Buy yearly" }).click();

  await expect(page.getByText(/^Lisbon, /)).toBeVisible();
  await page.getByRole("textbox", { name: "Title" }).fill("Pastéis de nata");
  await page.getByRole("button", { name: "Save place" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByText("51 places · No limits")).toBeVisible();
});
