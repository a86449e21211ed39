import type { Page } from "@playwright/test";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import type { Place } from "@/db/records";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/test";

const TOKYO = {
  latitude: 35.6441,
  longitude: 139.6989,
  city: "Tokyo",
  countryCode: "JP",
  address: "Tokyo, Japan",
};

async function openNewPlace(page: Page, fields: Partial<Place>) {
  const [place] = (await runDevCommand(page, "createPlaces", [fields])) as Place[];
  await runDevCommand(page, "navigate", `/place/${place?.id}`);
}

test("a place with a photo", async ({ page }) => {
  await openApp(page);
  await runDevCommand(page, "loadSampleJournal");
  await runDevCommand(page, "enableStreetView");
  await runDevCommand(page, "navigate", "/lists/all");
  await page.getByText("Sunset from the Peninha").click();
  await captureScreenshot(page, "detail");

  await pressButton(page, "View photo");
  await captureScreenshot(page, "detail-photo-viewer");
  await pressButton(page, "Close");

  await pressButton(page, "Look around");
  await pressButton(page, "Turn right");
  await captureScreenshot(page, "detail-street-view");
  await pressButton(page, "Close");

  await pressButton(page, "More");
  await captureScreenshot(page, "detail-menu");
  await pressButton(page, "Remove photo");
  await captureScreenshot(page, "detail-remove-photo");
  await pressButton(page, "Remove photo");
  await captureScreenshot(page, "detail-placeholder");

  await pressButton(page, "More");
  await pressButton(page, "Delete place");
  await captureScreenshot(page, "detail-delete");
  await pressButton(page, "Delete place");
  await expect(page.getByText("Place deleted")).toBeVisible();
  await captureScreenshot(page, "detail-deleted");
});

test("address states and long text", async ({ page }) => {
  await openApp(page);
  await openNewPlace(page, {
    ...TOKYO,
    title: "目黒川の桜並木を夜に歩いた日、提灯の明かりが水面に映ってとてもきれいだった。"
      .repeat(4)
      .slice(0, 120),
    notes: "مشينا على ضفاف النهر حتى منتصف الليل، وكانت الفوانيس تضيء الأزهار. ".repeat(8),
    listIds: Object.values(BUILT_IN_LIST_IDS),
  });
  await captureScreenshot(page, "detail-long-text");
  await page.getByText("Longitude").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "detail-scrolled");

  await runDevCommand(page, "stallStreetView");
  await openNewPlace(page, { title: "A quiet corner", latitude: 41.39, geocodeState: "failed" });
  await captureScreenshot(page, "detail-address-failed");

  await runDevCommand(page, "goOffline");
  await openNewPlace(page, {
    title: "Lunch by the river",
    listIds: [BUILT_IN_LIST_IDS.restaurants],
  });
  await captureScreenshot(page, "detail-offline");

  await runDevCommand(page, "navigate", "/place/unknown");
  await expect(page.getByText("This place isn’t here")).toBeVisible();
  await captureScreenshot(page, "detail-not-found");
});
