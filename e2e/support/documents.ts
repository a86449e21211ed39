import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { restartApp, runDevCommand } from "./preview";

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function shareDocument(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

export async function chooseBackup(page: Page, text: string): Promise<void> {
  const chooserEvent = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a backup" }).click();
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await chooserEvent).setFiles(file);
}

export async function resetApp(page: Page): Promise<void> {
  const reloadEvent = page.waitForEvent("load", { timeout: 120_000 });
  // The page unloads during the command, so nothing waits for its result.
  await page.evaluate(() => void window.runDevCommand?.("reset"));
  await reloadEvent;
  await page.waitForFunction(() => window.runDevCommand, null, { timeout: 120_000 });
}

export async function launchWithLegacyStore(page: Page, text: string): Promise<void> {
  await runDevCommand(page, "setLegacyStore", text);
  await restartApp(page);
}
