import type { Locator, Page } from "@playwright/test";

import type { Coordinate } from "@/lib/coordinates";

const LONG_PRESS_MS = 700;

export function getMainMap(page: Page): Locator {
  return page.getByTestId("main-map");
}

/** Jumps the camera of `map`, as a finished gesture would leave it. */
export async function moveCamera(map: Locator, center: Coordinate, zoom: number): Promise<void> {
  await map
    .locator(".leaflet-container")
    .evaluate((element, camera) => element.browserMap?.handle.setCamera(camera), { center, zoom });
}

/** Returns where `coordinate` lies in the window. */
export async function findPoint(
  map: Locator,
  coordinate: Coordinate,
): Promise<{ x: number; y: number }> {
  return map.locator(".leaflet-container").evaluate((element, target) => {
    if (!element.browserMap) throw new Error("The map has not started");
    return element.browserMap.getWindowPoint(target);
  }, coordinate);
}

/** Centres the main map on `coordinate` and holds the mouse there. */
export async function longPressMap(page: Page, coordinate: Coordinate, zoom = 5): Promise<void> {
  const map = getMainMap(page);
  await moveCamera(map, coordinate, zoom);
  const { x, y } = await findPoint(map, coordinate);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.up();
}

/** Has the attribute `data-fill-color`, such as "rgba(232, 144, 44, 0.2)". It is never visible. */
export function getCountryFill(page: Page, countryCode: string): Locator {
  return getMainMap(page).getByTestId(`country-fill-${countryCode}`).first();
}

/** Switches to the globe and returns it once it is drawn. */
export async function showGlobe(page: Page): Promise<Locator> {
  await page.getByRole("button", { name: "Show globe" }).click();
  const globe = page.getByRole("button", { name: "Globe", exact: true });
  await globe.locator("canvas").waitFor();
  return globe;
}
