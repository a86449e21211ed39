import type { Page } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { longPressMap } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/test";

const CASCAIS = { latitude: 38.7, longitude: -9.42 };
const LONG_TITLE = "鴨川沿いの小さな喫茶店で朝のコーヒーを飲んだ".repeat(6);

async function createPlace(page: Page, fields: object) {
  const [place] = (await runDevCommand(page, "createPlaces", [fields])) as [{ id: string }];
  return place.id;
}

test("new place", async ({ page }) => {
  await openApp(page);
  await longPressMap(page, CASCAIS, 7);
  await expect(page.getByRole("button", { name: /^Use “/ })).toBeVisible();
  await captureScreenshot(page, "place-sheet-new");

  await page.getByRole("checkbox", { name: "Restaurants" }).click();
  await page.getByLabel("Title").fill("Grilled sardines by the harbour");
  await captureScreenshot(page, "place-sheet-filled");

  await pressButton(page, /^Edit coordinates/);
  await captureScreenshot(page, "place-sheet-coordinates");
  await page.getByLabel("Latitude").fill("138.7");
  await pressButton(page, "Done");
  await captureScreenshot(page, "place-sheet-coordinates-error");
  await pressButton(page, "Cancel");

  await pressButton(page, "Expand map");
  await captureScreenshot(page, "place-sheet-expanded-map");
  await pressButton(page, "Cancel");

  await pressButton(page, /^Visit date/);
  await pressButton(page, "Previous month");
  await page.getByRole("radio", { name: /^14 / }).click();
  await captureScreenshot(page, "place-sheet-date-picker");
  await pressButton(page, "Done");

  await pressButton(page, "Close");
  await captureScreenshot(page, "place-sheet-discard");
  await pressButton(page, "Keep editing");

  await pressButton(page, "Save place");
  await captureScreenshot(page, "place-sheet-saved");

  await createPlace(page, { title: "Casa da Guia", latitude: 38.6958, longitude: -9.4452 });
  await runDevCommand(page, "navigate", "/place/new?latitude=38.696&longitude=-9.4452");
  await expect(page.getByText(/m away$/)).toBeVisible();
  await captureScreenshot(page, "place-sheet-nearby");

  await pressButton(page, "Save place");
  await captureScreenshot(page, "place-sheet-title-error");

  await pressButton(page, "Add photo");
  await expect(page.getByRole("button", { name: "Use photo’s location" })).toBeVisible();
  await page.getByLabel("Notes").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "place-sheet-photo");
});

test("address states", async ({ page }) => {
  await openApp(page);
  await longPressMap(page, { latitude: 38, longitude: -15 }, 4);
  await expect(page.getByText("Open sea")).toBeVisible();
  await captureScreenshot(page, "place-sheet-open-sea");
  await pressButton(page, "Close");

  const requestPromise = new Promise<() => Promise<void>>((resolve) => {
    void page.route("**/geo/reverse*", (route) => resolve(() => route.abort()));
  });
  await longPressMap(page, CASCAIS, 7);
  await expect(page.getByRole("button", { name: "Save place" })).toBeInViewport({ ratio: 1 });
  await captureScreenshot(page, "place-sheet-address-loading");

  const abortRequest = await requestPromise;
  await abortRequest();
  await captureScreenshot(page, "place-sheet-address-unavailable");

  await runDevCommand(page, "goOffline");
  await captureScreenshot(page, "place-sheet-offline");
});

test("edit and move", async ({ page }) => {
  await openApp(page);
  const id = await createPlace(page, { title: "Coffee by the Seine", notes: "Sit outside." });
  await runDevCommand(page, "navigate", `/place/${id}/edit`);
  await expect(page.getByText("Paris, Île-de-France, France")).toBeVisible();
  await captureScreenshot(page, "place-sheet-edit");

  await runDevCommand(page, "deletePlace", id);
  await page.getByRole("checkbox", { name: "Memories" }).click();
  await pressButton(page, "Save place");
  await captureScreenshot(page, "place-sheet-revive");

  await runDevCommand(page, "failWrites");
  await pressButton(page, "Bring it back");
  await expect(page.getByText("Couldn’t save this place")).toBeVisible();
  await captureScreenshot(page, "place-sheet-write-failure");
  await runDevCommand(page, "allowWrites");
  await pressButton(page, "Save place");
  await pressButton(page, "Bring it back");
  await expect(page.getByText("Changes saved")).toBeVisible();
  await expect(page.getByText("Changes saved")).toHaveCount(0);

  await runDevCommand(page, "navigate", `/place/${id}/move`);
  await captureScreenshot(page, "move-pin");
  await page.mouse.click(80, 200);
  await runDevCommand(page, "failWrites");
  await expect(page.getByText("48.85660, 2.35220")).toBeHidden();
  await pressButton(page, "Confirm");
  await captureScreenshot(page, "move-pin-write-failure");
  await pressButton(page, "Cancel");

  for (const [name, path] of [
    ["move-pin-not-found", "/place/unknown/move"],
    ["place-sheet-not-found", "/place/unknown/edit"],
    ["place-sheet-invalid-link", "/place/new?latitude=north"],
  ] as const) {
    await runDevCommand(page, "navigate", path);
    await expect(page.getByRole("button", { name: "Back to the map" })).toBeInViewport({
      ratio: 1,
    });
    await captureScreenshot(page, name);
    await pressButton(page, "Back to the map");
  }
});

test("small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await longPressMap(page, { latitude: -22.95, longitude: -43.21 }, 7);
  await captureScreenshot(page, "place-sheet-small");

  await page.getByLabel("Title").fill(LONG_TITLE);
  await pressButton(page, "Add photo");
  await page.getByLabel("Notes").fill("قهوة الصباح على ضفة النهر. ".repeat(180));
  await captureScreenshot(page, "place-sheet-small-long-text");

  await pressButton(page, /^Visit date/);
  await captureScreenshot(page, "place-sheet-small-date-picker");
  await pressButton(page, "Cancel");

  await pressButton(page, "Expand map");
  await captureScreenshot(page, "place-sheet-small-expanded-map");
});
