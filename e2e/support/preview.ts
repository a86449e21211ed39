import type { Page } from "@playwright/test";

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_SAFE_AREA_INSETS = { top: 20, bottom: 0 };

async function waitUntilStarted(page: Page): Promise<void> {
  await page.waitForFunction(() => "runDevCommand" in window, null, { timeout: 120_000 });
}

/** Opens the preview with a phone's safe areas. */
export async function openApp(page: Page, path = "/"): Promise<void> {
  const isSmallPhone = (page.viewportSize()?.height ?? 0) < 700;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmallPhone ? SMALL_PHONE_SAFE_AREA_INSETS : SAFE_AREA_INSETS,
  });
  await page.goto(path);
  await waitUntilStarted(page);
}

/** Runs a command from dev/commands/. */
export async function runDevCommand(
  page: Page,
  name: string,
  argument?: unknown,
): Promise<unknown> {
  return page.evaluate((call) => window.runDevCommand(call.name, call.argument), {
    name,
    argument,
  });
}

export async function restartApp(page: Page, path = "/"): Promise<void> {
  await runDevCommand(page, "saveDatabase");
  await page.goto(path);
  await waitUntilStarted(page);
}
