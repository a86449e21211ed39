import type { Page } from "@playwright/test";

const TRANSITION_MS = 500;

/** Writes the current screen to screenshots/<name>.light.png and screenshots/<name>.dark.png. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
}
