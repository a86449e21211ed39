import { chooseBackup, launchWithLegacyStore, resetApp, shareDocument } from "../support/documents";
import { getCountryFill } from "../support/map";
import { openApp, runDevCommand } from "../support/preview";
import { expect, test } from "../support/test";

function removeCreationTime(backupText: string): object {
  return { ...JSON.parse(backupText), createdAt: null };
}

test("restores a backup after a reset", async ({ page }) => {
  await openApp(page, "/settings");
  await runDevCommand(page, "grantPremium");
  await runDevCommand(page, "loadSampleJournal");
  await page.getByRole("button", { name: "Back up and restore" }).click();
  const backup = await shareDocument(page, "Create backup");
  const { counts } = JSON.parse(backup.text);
  expect(backup.fileName).toMatch(/^roamink-backup-\d{4}-\d\d-\d\d\.json$/);
  expect(counts.photos).toBeGreaterThan(0);

  await resetApp(page);
  await expect(page.getByText("Long-press the map or import photos")).toBeVisible();
  await runDevCommand(page, "grantPremium");
  await runDevCommand(page, "navigate", "/backup");
  await chooseBackup(page, backup.text);
  await page.getByRole("button", { name: "Restore", exact: true }).click();
  await expect(page.getByText(`${counts.places} places added.`)).toBeVisible();

  await page.getByRole("button", { name: "Show on map" }).click();
  await expect(getCountryFill(page, "FR")).toBeAttached();
  await page.getByRole("tab", { name: "Lists" }).click();
  await expect(page.getByRole("button", { name: /^Coffee/ }).first()).toBeVisible();
  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByRole("group", { name: `${counts.places} places` })).toBeVisible();

  await runDevCommand(page, "navigate", "/backup");
  const secondBackup = await shareDocument(page, "Create backup");
  expect(removeCreationTime(secondBackup.text)).toEqual(removeCreationTime(backup.text));
});

for (const timezoneId of ["Pacific/Pago_Pago", "Pacific/Kiritimati"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a visit date survives migration and every export", async ({ page }) => {
      await openApp(page);
      await launchWithLegacyStore(page, '[{"lat":48.85,"lng":2.35,"date":"2025-12-03"}]');
      await page.getByRole("button", { name: "Continue" }).click();
      await page.getByRole("tab", { name: "Settings" }).click();
      await runDevCommand(page, "grantPremium");
      await page.getByRole("button", { name: "Export" }).click();

      const expectedTexts = { CSV: ",2025-12-03,", GPX: ">2025-12-03T12:", JSON: '"2025-12-03"' };
      for (const [format, expectedText] of Object.entries(expectedTexts)) {
        await page.getByRole("radio", { name: format }).click();
        expect((await shareDocument(page, `Export ${format}`)).text).toContain(expectedText);
        await page.getByRole("button", { name: "Done" }).click();
      }
    });
  });
}
