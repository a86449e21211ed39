import type { Page } from "@playwright/test";

import { findPoint, getCountryFill, getMainMap, moveCamera, showGlobe } from "../support/map";
import { openApp, restartApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const PARIS = { latitude: 48.8566, longitude: 2.3522 };

async function dragMouse(page: Page, deltaX: number): Promise<void> {
  await page.mouse.move(250, 420);
  await page.mouse.down();
  await page.mouse.move(250 + deltaX, 420, { steps: 5 });
  // A pause before the release leaves no inertia.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

async function captureGlobe(page: Page): Promise<string> {
  const clip = { x: 145, y: 330, width: 100, height: 100 };
  return (await page.screenshot({ clip })).toString("base64");
}

test("restores a dragged map after a restart", async ({ page }) => {
  await openApp(page);
  const map = getMainMap(page);
  await moveCamera(map, PARIS, 6);

  await dragMouse(page, -120);
  await restartApp(page);

  await expect.poll(async () => (await findPoint(map, PARIS)).x).toBeCloseTo(195 - 120, -1);
});

test("opens the New Place sheet with a long touch", async ({ page }) => {
  await openApp(page);
  const session = await page.context().newCDPSession(page);

  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [{ x: 200, y: 300 }],
  });
  await expect(page.getByRole("dialog", { name: "New Place" })).toBeVisible();
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

  await expect(page.getByTestId("draft-marker")).toBeInViewport();
});

test("shows places on both sides of the antimeridian together", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "createPlaces", [
    { title: "Taveuni west", latitude: -16.8, longitude: 179.98, countryCode: "FJ" },
    { title: "Taveuni east", latitude: -16.82, longitude: -179.9, countryCode: "FJ" },
  ]);
  await expect(getCountryFill(page, "FJ")).toBeAttached();

  await runDevCommand(page, "navigate", "/lists/all");
  await page.getByRole("button", { name: "Show on map" }).click();

  await expect(getMainMap(page).getByRole("button", { name: "Taveuni west" })).toBeInViewport();
  await expect(getMainMap(page).getByRole("button", { name: "Taveuni east" })).toBeInViewport();
});

test("spins the globe by itself", async ({ page }) => {
  await openApp(page);
  await showGlobe(page);
  await page.waitForTimeout(1000);

  const firstFrame = await captureGlobe(page);

  await expect.poll(() => captureGlobe(page)).not.toBe(firstFrame);
});

test("turns the globe with a drag and opens the map at a tap", async ({ page }) => {
  await openApp(page);
  const map = getMainMap(page);
  await moveCamera(map, { latitude: 0, longitude: 0 }, 4);
  await page.emulateMedia({ reducedMotion: "reduce" });
  const globe = await showGlobe(page);

  await dragMouse(page, -150);
  await globe.click();

  await expect(page.getByRole("button", { name: "Show globe" })).toBeVisible();
  // The drag turned it eastwards, so the prime meridian now lies off the left edge.
  expect((await findPoint(map, { latitude: 0, longitude: 0 })).x).toBeLessThan(0);
});

test("redraws the spinning globe when the journal changes", async ({ page }) => {
  await openApp(page);
  await showGlobe(page);

  for (const placeCount of [100, 200, 300]) {
    await runDevCommand(page, "loadLargeJournal", placeCount);
    await expect(page.getByText(`${placeCount} places`)).toBeVisible();
    await captureGlobe(page);
  }
});
