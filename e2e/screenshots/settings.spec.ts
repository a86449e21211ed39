import type { Page, Route } from "@playwright/test";

import { captureScreenshot } from "../support/captureScreenshot";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

const VIEWPORTS = [
  { suffix: "", viewport: { width: 390, height: 844 } },
  { suffix: "-small", viewport: { width: 320, height: 568 } },
];

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

function createPlaces(page: Page, count: number): Promise<unknown> {
  return runDevCommand(page, "createPlaces", Array(count).fill({ countryCode: "FR" }));
}

for (const { suffix, viewport } of VIEWPORTS) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });
    const capture = (page: Page, name: string) => captureScreenshot(page, name + suffix);

    test("Settings, About and the legal pages", async ({ page }) => {
      await openApp(page, "/settings");
      await createPlaces(page, 32);
      await runDevCommand(page, "createList", { name: "Coffee", color: "#A8730A" });
      await capture(page, "settings-free");

      await runDevCommand(page, "grantPremium");
      await page.getByRole("radio", { name: "Antique" }).click();
      await capture(page, "settings-premium");

      await createPlaces(page, 40);
      await runDevCommand(page, "lapsePremium");
      await capture(page, "settings-lapsed");

      await page.getByRole("button", { name: "About Roamink" }).scrollIntoViewIfNeeded();
      await capture(page, "settings-end");
      await pressButton(page, "Restore purchases");
      await capture(page, "settings-nothing-to-restore");

      await pressButton(page, "About Roamink");
      await capture(page, "about");
      await pressButton(page, "Privacy");
      await capture(page, "privacy");
      await pressButton(page, "Close");
      await pressButton(page, "Terms");
      await capture(page, "terms");
    });

    test("Paywall", async ({ page }) => {
      await openApp(page, "/paywall?reason=places");
      await createPlaces(page, 50);
      await capture(page, "paywall");

      for (const mode of ["cancel", "fail"]) {
        await runDevCommand(page, "setBillingMode", mode);
        await pressButton(page, "Buy yearly");
        await capture(page, `paywall-purchase-${mode}`);
      }
      await pressButton(page, "Restore purchases");
      await capture(page, "paywall-nothing-to-restore");

      await runDevCommand(page, "setBillingMode", "hang");
      await pressButton(page, "Buy yearly");
      await capture(page, "paywall-buying");

      await pressButton(page, "Close");
      await page.getByRole("tab", { name: "Settings" }).click();
      const offerStates = { hang: "loading", unreachable: "offers-failed", noOffers: "no-offers" };
      for (const [mode, name] of Object.entries(offerStates)) {
        await runDevCommand(page, "setBillingMode", mode);
        await pressButton(page, "See Premium");
        await capture(page, `paywall-${name}`);
        await pressButton(page, "Close");
      }
    });

    test("support form", async ({ page }) => {
      await openApp(page, "/support");
      await capture(page, "support");

      await page.getByLabel("Email (optional)").fill("ada@");
      await pressButton(page, "Send message");
      await capture(page, "support-invalid");

      await page.getByLabel("Email (optional)").fill("ada@example.com");
      await page.getByRole("textbox", { name: "Message" }).fill("Could a list have a cover photo?");
      await pressButton(page, "Back");
      await capture(page, "support-discard");
      await pressButton(page, "Keep writing");

      const heldRequest = new Promise<Route>(
        (resolve) => void page.route("**/support", resolve, { times: 1 }),
      );
      await pressButton(page, "Send message");
      await capture(page, "support-sending");
      await (await heldRequest).abort();
      await capture(page, "support-failed");

      await pressButton(page, "Send message");
      await expect(page.getByText("Message sent")).toBeVisible();
      await capture(page, "support-sent");
    });
  });
}
