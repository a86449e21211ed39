import type { Page, Route } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { pressButton } from "../support/pressButton";
import { expect, test } from "../support/test";

function createPlaces(page: Page, count: number): Promise<unknown> {
  return runDevCommand(page, "createPlaces", Array(count).fill({ countryCode: "FR" }));
}

test("Settings, About and the legal pages", async ({ page }) => {
  await openApp(page, "/settings");
  await createPlaces(page, 32);
  await runDevCommand(page, "createList", { name: "Coffee", color: "#A8730A" });
  await captureScreenshot(page, "settings-free");

  await runDevCommand(page, "grantPremium");
  await page.getByRole("radio", { name: "Antique" }).click();
  await captureScreenshot(page, "settings-premium");

  await createPlaces(page, 40);
  await runDevCommand(page, "lapsePremium");
  await captureScreenshot(page, "settings-lapsed");

  await page.getByRole("button", { name: "About Roamink" }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "settings-end");
  await pressButton(page, "Restore purchases");
  await captureScreenshot(page, "settings-nothing-to-restore");

  await pressButton(page, "About Roamink");
  await captureScreenshot(page, "about");
  await pressButton(page, "Privacy");
  await captureScreenshot(page, "privacy");
  await pressButton(page, "Close");
  await pressButton(page, "Terms");
  await captureScreenshot(page, "terms");
});

test("Paywall", async ({ page }) => {
  await openApp(page, "/paywall?reason=places");
  await createPlaces(page, 50);
  await captureScreenshot(page, "paywall");

  for (const mode of ["cancel", "fail"]) {
    await runDevCommand(page, "setBillingMode", mode);
    await pressButton(page, "Buy yearly");
    await captureScreenshot(page, `paywall-purchase-${mode}`);
  }
  await pressButton(page, "Restore purchases");
  await captureScreenshot(page, "paywall-nothing-to-restore");

  await runDevCommand(page, "setBillingMode", "hang");
  await pressButton(page, "Buy yearly");
  await captureScreenshot(page, "paywall-buying");

  await pressButton(page, "Close");
  await page.getByRole("tab", { name: "Settings" }).click();
  const offerStates = { hang: "loading", unreachable: "offers-failed", noOffers: "no-offers" };
  for (const [mode, name] of Object.entries(offerStates)) {
    await runDevCommand(page, "setBillingMode", mode);
    await pressButton(page, "See Premium");
    await captureScreenshot(page, `paywall-${name}`);
    await pressButton(page, "Close");
  }
});

test("support form", async ({ page }) => {
  await openApp(page, "/support");
  await captureScreenshot(page, "support");

  await page.getByLabel("Email (optional)").fill("ada@");
  await pressButton(page, "Send message");
  await captureScreenshot(page, "support-invalid");

  await page.getByLabel("Email (optional)").fill("ada@example.com");
  await page.getByRole("textbox", { name: "Message" }).fill("Could a list have a cover photo?");
  await pressButton(page, "Back");
  await captureScreenshot(page, "support-discard");
  await pressButton(page, "Keep writing");

  const heldRequest = new Promise<Route>(
    (resolve) => void page.route("**/support", resolve, { times: 1 }),
  );
  await pressButton(page, "Send message");
  await captureScreenshot(page, "support-sending");
  await (await heldRequest).abort();
  await captureScreenshot(page, "support-failed");

  await pressButton(page, "Send message");
  await expect(page.getByText("Message sent")).toBeVisible();
  await captureScreenshot(page, "support-sent");
});
