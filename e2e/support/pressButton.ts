import type { Page } from "@playwright/test";

/** Presses the last button named `name`, which is the topmost one when a dialog or sheet is open. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}
