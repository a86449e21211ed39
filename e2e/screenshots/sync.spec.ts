import { randomUUID } from "node:crypto";

import type { Page, Route } from "@playwright/test";

import { API_URL } from "../support/addresses";
import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { signIn } from "../support/signIn";
import { expect, test } from "../support/test";

const LONG_TITLE =
  "清水寺から見た夕焼け、それから三年坂をゆっくり下って祇園まで歩いた長い一日の思い出";

async function captureState(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshot(page, `sync-${name}`);
}

/** Holds the matching requests after the first `skipCount`, until the returned function is called. */
async function holdRequests(page: Page, path: string, skipCount = 0): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  let requestCount = 0;
  await page.route(API_URL + path, (route) =>
    requestCount++ < skipCount ? route.continue() : void heldRoutes.push(route),
  );
  return async () => {
    requestCount = -Infinity;
    await Promise.all(heldRoutes.map((route) => route.continue()));
  };
}

test.describe.configure({ timeout: 600_000 });

test("signing in", async ({ page }) => {
  await openApp(page, "/sync");
  await captureState(page, "Sync off", "off");

  const releaseSignIn = await holdRequests(page, "/auth/sign-in");
  // A navigation that ends in 204 leaves the page in place, as the system browser leaves the app.
  await page.route("**/authorize?*", (route) => route.fulfill({ status: 204 }));
  await pressButton(page, "Sign in to sync");
  await captureState(page, "Signing in…", "signing-in");
  await releaseSignIn();
  await captureState(page, "Finish in your browser", "awaiting-browser");

  await pressButton(page, "Cancel");
  await captureState(page, "Sign-in cancelled", "sign-in-cancelled");
  await runDevCommand(page, "navigate", "/sign-in?code=expired");
  await captureState(page, "Sign-in didn’t work", "sign-in-failed");
  await runDevCommand(page, "goOffline");
  await pressButton(page, "Sign in to sync");
  await captureState(page, "Couldn’t reach your cloud", "sign-in-unreachable");
});

test("signed in", async ({ page }) => {
  await openApp(page, "/sync");
  await signIn(page, randomUUID());
  await captureState(page, /^Synced$/, "synced");

  const releaseUploads = await holdRequests(page, "/media/*", 4);
  await runDevCommand(page, "loadSampleJournal");
  await captureState(page, /^Copying photos: 4/, "progress");
  await releaseUploads();
  await expect(page.getByRole("heading", { name: "Synced" })).toBeVisible();

  await runDevCommand(page, "goOffline");
  await captureState(page, "You’re offline", "offline");
  await runDevCommand(page, "createPlaces", [{}, {}, { photoId: randomUUID() }]);
  await captureState(page, "3 changes waiting", "waiting");
  await pressButton(page, "Sign out");
  await captureState(page, "Sign out of sync?", "sign-out");
  await pressButton(page, "Cancel");
  await pressButton(page, "Delete cloud copy");
  await captureState(page, "Delete your cloud copy?", "delete");
  await pressButton(page, "Cancel");

  await page.route(`${API_URL}/sync/*`, (route) => route.abort());
  await runDevCommand(page, "goOnline");
  await captureState(page, "Can’t reach your cloud", "unreachable");
  await page.unroute(`${API_URL}/sync/*`);

  await runDevCommand(page, "createPlaces", [
    { title: "Pont des Arts", notes: "x".repeat(5_001) },
    { title: LONG_TITLE, notes: "x".repeat(5_001) },
  ]);
  await pressButton(page, "Sync now");
  await captureState(page, "2 items didn’t sync", "refused");

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });
  await pressButton(page, "Sync now");
  await captureState(page, "Couldn’t save to this phone", "storage-full");
});

test("leaving a journal", async ({ page }) => {
  await openApp(page, "/sync");
  await signIn(page, randomUUID());
  await pressButton(page, "Delete cloud copy");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete cloud copy" }).click();
  await captureState(page, "Cloud copy deleted", "deleted");

  await signIn(page, randomUUID());
  await captureState(page, "This is a different journal", "another-journal");
  await pressButton(page, "Merge and sync");
  await runDevCommand(page, "navigate", "/settings");
  await page.getByRole("button", { name: /^Synced/ }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "sync-settings-row");

  await page.getByRole("button", { name: /^Synced/ }).click();
  const json = { code: "unauthorized", message: "The install token is not signed in." };
  await page.route(`${API_URL}/sync/*`, (route) => route.fulfill({ status: 401, json }));
  await pressButton(page, "Sync now");
  await captureState(page, "You’ve been signed out", "revoked");
});
