import { getCountryFill, getMainMap } from "../support/map";
import { openApp, restartApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

test("imports a month of photos as places, and never twice", async ({ page }) => {
  await openApp(page);
  await page.getByRole("button", { name: "Import photos" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Select all, September 2026" }).click();
  await page.getByRole("radio", { name: "Travel" }).click();
  await page.getByRole("button", { name: "Import 5 photos" }).click();

  await expect(page.getByText("5 places added")).toBeVisible();
  await expect(page.getByText("1 without location")).toBeVisible();
  await page.getByRole("button", { name: "Show on map" }).click();
  await expect(getCountryFill(page, "ES")).toBeAttached();
  await expect(getMainMap(page).getByRole("button", { name: "Bordeaux" })).toBeInViewport();

  await restartApp(page);
  await page.getByRole("button", { name: "Import photos" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Select all, September 2026" }).click();
  await page.getByRole("button", { name: "Import 5 photos" }).click();
  await expect(page.getByText("5 already added")).toBeVisible();
});

test("shows the chip of a target list that the map's filter preselects", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "grantPhotoAccess");
  await page.getByRole("radio", { name: "Restaurants" }).click();

  await page.getByRole("button", { name: "Import photos" }).click();

  await page.getByText("Add to").waitFor();
  await expect(page.getByRole("radio", { name: "Restaurants" }).last()).toBeInViewport({
    ratio: 1,
  });
});

test("scrolls a library of 50,000 photos with a bounded number of cells", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "grantPhotoAccess");
  await runDevCommand(page, "loadLargeLibrary");
  await page.getByRole("button", { name: "Import photos" }).click();
  await page.getByRole("checkbox").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByRole("checkbox", { name: /202[0-4],/ }).first()).toBeAttached({
      timeout: 1_000,
    });
  }).toPass();

  expect(await page.getByRole("checkbox").count()).toBeLessThan(100);
});

test("attaches a photo to a new place and uses its date and location", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "navigate", "/place/new?latitude=38.7&longitude=-9.42");
  await page.getByRole("textbox", { name: "Title" }).fill("Sunset");
  await page.getByRole("button", { name: "Add photo" }).click();
  await page.getByRole("button", { name: "Use photo’s date" }).click();
  await page.getByRole("button", { name: "Use photo’s location" }).click();
  await page.getByRole("button", { name: "Save place" }).click();
  await expect(getCountryFill(page, "ES")).toBeAttached();

  await restartApp(page, "/lists/all");
  await page.getByRole("button", { name: "Sunset" }).click();

  await expect(page.getByText("19 September 2026").last()).toBeVisible();
  await expect(page.getByRole("img", { name: "Photo of Sunset" }).last()).toBeVisible();
});
