import type { Page } from "@playwright/test";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/test";

async function captureRoute(page: Page, href: string, name: string): Promise<void> {
  await runDevCommand(page, "navigate", href);
  await captureScreenshot(page, name);
}

test("an empty journal and unknown links", async ({ page }) => {
  await openApp(page, "/lists");
  await expect(page.getByRole("button", { name: "All places, 0 places" })).toBeVisible();
  await captureScreenshot(page, "lists-empty");
  await captureRoute(page, `/lists/${BUILT_IN_LIST_IDS.nature}`, "list-places-empty");
  await captureRoute(page, "/lists/unknown", "list-places-not-found");
  await captureRoute(page, "/stats", "stats-empty");
  await runDevCommand(page, "createPlaces", [
    { title: "Mid-Atlantic", latitude: 35, longitude: -40, geocodeState: "done" },
  ]);
  await captureScreenshot(page, "stats-no-country");
  await captureRoute(page, "/stats/FR", "country-places-empty");
  await captureRoute(page, "/list-editor?id=unknown", "list-editor-not-found");
});

test("the sample journal", async ({ page }) => {
  await openApp(page, "/lists");
  await runDevCommand(page, "loadSampleJournal");
  await expect(page.getByRole("button", { name: "All places, 40 places" })).toBeVisible();
  await captureScreenshot(page, "lists");

  await page.getByRole("searchbox").fill("light");
  await captureScreenshot(page, "search");
  await page.getByRole("searchbox").fill("zanzibar");
  await captureScreenshot(page, "search-no-results");
  await pressButton(page, "Clear");

  await pressButton(page, "New list");
  await captureScreenshot(page, "list-editor-new");
  await page.getByLabel("List name").fill("nature");
  await pressButton(page, "Create list");
  await captureScreenshot(page, "list-editor-error");
  await pressButton(page, "Close");
  await captureScreenshot(page, "list-editor-discard");
  await pressButton(page, "Discard list");

  await pressButton(page, "Edit");
  await captureScreenshot(page, "lists-edit");
  await pressButton(page, "Options for Coffee");
  await captureScreenshot(page, "lists-menu");
  await pressButton(page, "Delete list");
  await captureScreenshot(page, "lists-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Done");

  await pressButton(page, /^Nature,/);
  await captureScreenshot(page, "list-places");
  await pressButton(page, "Options for Nature");
  await pressButton(page, "Rename or recolour");
  await captureScreenshot(page, "list-editor-edit");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await pressButton(page, /^All places,/);
  await captureScreenshot(page, "list-places-all");
  await page.getByTestId("place-list").hover();
  await page.mouse.wheel(0, 1_100);
  await captureScreenshot(page, "list-places-scrolled");

  await captureRoute(page, "/stats", "stats");
  await pressButton(page, "Show all");
  await page.getByRole("heading", { name: "Recent visits" }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "stats-all-countries");
  await pressButton(page, /^Japan,/);
  await captureScreenshot(page, "country-places");
});

test("failed list changes", async ({ page }) => {
  await openApp(page, "/lists");
  await runDevCommand(page, "createList", { name: "Coffee", color: "#A8730A" });
  await runDevCommand(page, "failWrites");

  await pressButton(page, "New list");
  await page.getByLabel("List name").fill("Beaches");
  await pressButton(page, "Create list");
  await captureScreenshot(page, "list-editor-write-failure");
  await pressButton(page, "Close");
  await pressButton(page, "Discard list");

  await pressButton(page, "Edit");
  await pressButton(page, "Options for Coffee");
  await pressButton(page, "Move up");
  await captureScreenshot(page, "lists-reorder-failure");

  await pressButton(page, "Options for Coffee");
  await pressButton(page, "Delete list");
  await page.getByTestId("confirm-dialog").getByRole("button", { name: "Delete list" }).click();
  await captureScreenshot(page, "lists-delete-failure");
});

test.describe("a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("long names and a large journal", async ({ page }) => {
    await openApp(page, "/lists");
    await runDevCommand(page, "loadSampleJournal");
    await runDevCommand(page, "loadLargeJournal", 10_000);
    const name = "Second-hand bookshops we must go back to";
    const { id } = (await runDevCommand(page, "createList", { name, color: "#D1477F" })) as {
      id: string;
    };
    const titles = [
      "A very long afternoon ".repeat(5),
      "伏見稲荷大社の千本鳥居を夜明けに歩く",
      "مقهى الفيشاوي في خان الخليلي",
    ];
    await runDevCommand(
      page,
      "createPlaces",
      titles.map((title) => ({ title, city: "Paris", countryCode: "FR", listIds: [id] })),
    );
    await captureScreenshot(page, "lists-small");
    await pressButton(page, "Edit");
    await page.getByRole("button", { name: `Options for ${name}` }).scrollIntoViewIfNeeded();
    await captureScreenshot(page, "lists-edit-small");
    await captureRoute(page, `/lists/${id}`, "list-places-small");
    await captureRoute(page, "/stats", "stats-small");
    await captureRoute(page, `/list-editor?id=${id}`, "list-editor-small");
  });
});
