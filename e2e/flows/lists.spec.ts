import type { Page } from "@playwright/test";

import { openApp, restartApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function dragList(page: Page, name: string, targetName: string): Promise<void> {
  const handle = page.getByTestId(`drag-handle-${name}`);
  await handle.hover();
  const target = await page.getByTestId(`drag-handle-${targetName}`).boundingBox();
  if (!target) throw new Error(`The drag handle of ${targetName} is not visible`);
  const startY = (await handle.boundingBox())?.y;

  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
    const displaced = await page.getByTestId(`drag-handle-${targetName}`).boundingBox();
    expect(displaced?.y).toBeCloseTo(startY ?? NaN, 0);
  }).toPass({ timeout: 20_000 });
  await page.mouse.up();
}

test("a list is created, renamed, reordered and deleted", async ({ page }) => {
  await openApp(page, "/lists");
  await runDevCommand(page, "loadSampleJournal");

  await getButton(page, "New list").click();
  await page.getByLabel("List name").fill("COFFEE");
  await getButton(page, "Create list").click();
  await expect(page.getByText("You already have a list with this name.")).toBeVisible();
  await page.getByLabel("List name").fill("Beaches");
  await getButton(page, "Create list").click();

  await getButton(page, "Beaches, 0 places").click();
  await getButton(page, "Options for Beaches").click();
  await getButton(page, "Rename or recolour").click();
  await page.getByLabel("List name").fill("Coves");
  await page.getByRole("radio", { name: "Teal" }).click();
  await getButton(page, "Save changes").click();
  await expect(page.getByRole("heading", { name: "Coves" })).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, "Edit").click();
  await dragList(page, "Nature", "Memories");
  await getButton(page, "Options for Coffee").click();
  await getButton(page, "Delete list").click();
  await expect(page.getByText("This list holds 4 places. They will stay")).toBeVisible();
  await getButton(page, "Delete list").click();
  await getButton(page, "Options for Coves").click();
  await getButton(page, "Move up").click();

  await restartApp(page, "/lists");
  await expect(getButton(page, /, \d+ places?$/)).toHaveText([
    /^Nature/,
    /^Memories/,
    /^Travel/,
    /^Coves/,
    /^Restaurants/,
    "All places40 places",
  ]);
});

test("search ignores accents and opens a result", async ({ page }) => {
  await openApp(page, "/lists");
  await runDevCommand(page, "loadSampleJournal");
  const searchField = page.getByRole("searchbox", { name: "Search your places" });
  const results = page.getByTestId("place-list").getByRole("button");

  await searchField.fill("%");
  await expect(page.getByRole("heading", { name: "No places found" })).toBeVisible();
  await searchField.fill("cafe");
  await expect(results).toHaveCount(2);
  await searchField.fill("cafe portugal");
  await expect(results).toHaveText([/^Café A Brasileira/]);

  await results.click();
  await expect(page).toHaveURL(/\/place\//);
});

test("scrolling a long list reaches its oldest place", async ({ page }) => {
  await openApp(page, "/lists");
  await runDevCommand(page, "loadLargeJournal", 120);
  await runDevCommand(page, "createPlaces", [
    { title: "Oldest", visitedAt: "1999-01-01", countryCode: "FR" },
  ]);
  await getButton(page, "All places, 121 places").click();

  await page.getByTestId("place-list").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getButton(page, /^Oldest/)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
