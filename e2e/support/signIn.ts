import type { Page } from "@playwright/test";

import { createLoginUrl } from "../../dev/backend/loginPage";

/** Leaves the Sync screen for the development issuer's page. */
export async function openLoginPage(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Sign in to sync" }).click();
  await page.getByRole("heading", { name: "Development sign-in" }).waitFor();
}

/** Signs in from the Sync screen. Each `subject` has its own journal, which isolates a test. */
export async function signIn(page: Page, subject: string): Promise<void> {
  await openLoginPage(page);
  await page.goto(createLoginUrl(new URL(page.url()), subject).href);
  await page.waitForURL("/sync", { timeout: 120_000 });
}
