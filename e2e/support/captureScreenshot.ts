import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { runWithLargeText } from "./runWithLargeText";

const TRANSITION_MS = 500;
const HIDE_RELOAD_INDICATOR = ".__expo_fast_refresh { display: none !important }";

async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png`, style: HIDE_RELOAD_INDICATOR });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21aa", "wcag22aa"])
    // A phone's screen reader scrolls a list itself; this rule is about a browser's keyboard.
    .disableRules("scrollable-region-focusable")
    // WCAG 2.5.8 exempts map pins, which overlap where their places do.
    .exclude("[data-testid=place-marker]")
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(problems, `Accessibility of ${name}`).toEqual([]);
}

/**
 * Writes the current screen to screenshots/<name>.<condition>.png. The "screenshots" project takes
 * light and dark; "audit" takes 200% text on the smallest phone and checks accessibility.
 */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  if (test.info().project.name === "audit") {
    await writeScreenshot(page, `${name}.small`);
    await checkAccessibility(page, name);
    await runWithLargeText(page, () => writeScreenshot(page, `${name}.large-text`));
    return;
  }
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}.${colorScheme}`);
  }
}
