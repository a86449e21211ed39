import type { Page } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { getCountryFill, getMainMap, longPressMap, moveCamera, showGlobe } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const WESTERN_EUROPE = { latitude: 49, longitude: 4.5 };
const PARIS = { latitude: 48.8566, longitude: 2.3522 };
const CASCAIS = { latitude: 38.7, longitude: -9.42 };

/** A still globe shows the same side in every run. */
async function showStillGlobe(page: Page): Promise<void> {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await showGlobe(page);
}

test("the map and the globe", async ({ page }) => {
  await openApp(page);
  await captureScreenshot(page, "map-empty");
  await showStillGlobe(page);
  await captureScreenshot(page, "globe-empty");
  await page.getByRole("button", { name: "Show map" }).click();

  await runDevCommand(page, "loadSampleJournal");
  await moveCamera(getMainMap(page), WESTERN_EUROPE, 4);
  await captureScreenshot(page, "map");
  await showStillGlobe(page);
  await captureScreenshot(page, "globe");
  await page.getByRole("radio", { name: "Nature" }).click();
  await captureScreenshot(page, "globe-filtered");
  await page.getByRole("button", { name: "Show map" }).click();
  await captureScreenshot(page, "map-filtered");

  await runDevCommand(page, "createList", { name: "Bookshops", color: "#D1477F" });
  await page.getByRole("radio", { name: "Bookshops" }).click();
  await captureScreenshot(page, "map-empty-list");
  await page.getByRole("radio", { name: "All" }).click();

  await moveCamera(getMainMap(page), PARIS, 12);
  await captureScreenshot(page, "map-city");
});

test("the map styles", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "loadSampleJournal");
  await runDevCommand(page, "grantPremium");
  await moveCamera(getMainMap(page), WESTERN_EUROPE, 4);
  for (const style of ["Standard", "Satellite", "Terrain", "Antique"]) {
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("radio", { name: style }).click();
    await page.getByRole("tab", { name: "Map" }).click();
    await expect(getCountryFill(page, "FR")).toBeAttached();
    await captureScreenshot(page, `map-style-${style.toLowerCase()}`);
  }
});

test("the map with a new pin", async ({ page }) => {
  await openApp(page);
  await longPressMap(page, CASCAIS, 8);
  await expect(page.getByTestId("draft-marker")).toBeVisible();
  await captureScreenshot(page, "map-new-pin");
});

test("the map with a large journal", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "loadLargeJournal", 1500);
  await runDevCommand(page, "goOffline");
  await moveCamera(getMainMap(page), WESTERN_EUROPE, 4);
  await captureScreenshot(page, "map-clustered-offline");
  await showStillGlobe(page);
  await captureScreenshot(page, "globe-large-journal");
});

test("the map on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await runDevCommand(page, "goOffline");
  await captureScreenshot(page, "map-empty-offline-small");

  const titles = [
    "Café de Flore",
    "朝のクロワッサンとコーヒー",
    "مقهى على ضفاف السين",
    "A long lunch ".repeat(9),
  ];
  await runDevCommand(
    page,
    "createPlaces",
    titles.map((title) => ({ title, countryCode: "FR", city: "Paris" })),
  );
  await page.getByRole("button", { name: "4 places here" }).click();
  await captureScreenshot(page, "map-places-here-small");
  await page.getByRole("button", { name: "Close" }).click();
  await showStillGlobe(page);
  await captureScreenshot(page, "globe-small");
});
