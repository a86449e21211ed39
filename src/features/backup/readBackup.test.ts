import type { PickedDocument } from "@/services/DocumentExchange";

import { createTestRuntime } from "../../../test/createTestRuntime";
import {
  createBackupText,
  createPhotoPlace,
  ignoreProgress,
  readJournalSnapshot,
  restoreText,
  writeToText,
} from "../../../test/documents";
import { createPickedDocument } from "../../../test/fakes/createFakeDocumentExchange";
import { describeFailure } from "../documents/describeFailure";
import { createExportSource } from "../export/createExportSource";
import { MAX_BACKUP_BYTE_COUNT, MAX_RECORD_LENGTH } from "./backupFormat";
import { readBackup } from "./readBackup";

let backupText: string;

beforeAll(async () => {
  const runtime = await createTestRuntime();
  await createPhotoPlace(runtime);
  await createPhotoPlace(runtime);
  backupText = await createBackupText(runtime);
});

function editBackup(edit: (backup: any) => unknown): string {
  const backup = JSON.parse(backupText);
  edit(backup);
  return JSON.stringify(backup);
}

async function restoreOnNewPhone(text: string) {
  const runtime = await createTestRuntime();
  await restoreText(runtime, text);
  return readJournalSnapshot(runtime);
}

async function expectRefusal(text: string, reason: string) {
  const runtime = await createTestRuntime();
  const snapshot = await readJournalSnapshot(runtime);
  await expect(restoreText(runtime, text)).rejects.toMatchObject({ reason });
  expect(await readJournalSnapshot(runtime)).toEqual(snapshot);
}

it.each<[string, (text: string) => string]>([
  ["a byte order mark", (text) => `\uFEFF${text}`],
  ["CRLF", (text) => text.replaceAll("\n", "\r\n")],
  ["indentation", (text) => JSON.stringify(JSON.parse(text), null, 4)],
  ["timestamps in another zone", (text) => text.replaceAll("T10:00:00.000Z", " 15:30:00+05:30")],
  ["escaped characters", (text) => text.replaceAll("é", "\\u00e9")],
  [
    "its keys in another order",
    (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
])("restores the same journal from a backup re-saved with %s", async (_name, resave) => {
  expect(await restoreOnNewPhone(resave(backupText))).toEqual(await restoreOnNewPhone(backupText));
});

it("refuses a backup as truncated wherever it is cut", async () => {
  const runtime = await createTestRuntime();
  const completeText = backupText.trimEnd();
  for (let length = completeText.indexOf(","); length < completeText.length; length += 7) {
    await expect(restoreText(runtime, completeText.slice(0, length))).rejects.toMatchObject({
      reason: "truncated",
    });
  }
});

it("removes the thumbnails that it read before the end of a truncated file", async () => {
  await expectRefusal(backupText.slice(0, -20), "truncated");
});

it.each([
  ["json", "export"],
  ["csv", "notBackup"],
  ["gpx", "notBackup"],
] as const)("refuses a %s export as %s", async (extension, reason) => {
  const runtime = await createTestRuntime();
  await createPhotoPlace(runtime);
  await expectRefusal(await writeToText(runtime, createExportSource(extension)), reason);
});

it.each(["", "{}", "[]", "null", "12", '{"places":[1]}', '{"format":"other"}', '{"version":7}'])(
  "refuses %j as not a backup",
  (text) => expectRefusal(text, "notBackup"),
);

it("names a newer version even when its records have another shape", async () => {
  const text = editBackup((backup) => Object.assign(backup, { version: 2, places: [{}] }));
  await expectRefusal(text, "newerVersion");
});

it.each<[string, (backup: any) => unknown]>([
  ["a photo id that is a path", ({ photos }) => (photos[1].id = "../../roamink.db")],
  ["a latitude out of range", ({ places }) => (places[0].latitude = 91)],
  ["an overlong title", ({ places }) => (places[0].title = "x".repeat(121))],
  ["a day that does not exist", ({ places }) => (places[0].visitedAt = "2026-02-30")],
  ["a deleted place", ({ places }) => (places[0].deletedAt = places[0].updatedAt)],
  ["a repeated id", ({ places }) => (places[0].id = places[1].id)],
  ["a missing record", ({ places }) => places.pop()],
  ["an empty list name", ({ lists }) => (lists[0].name = "")],
  ["a thumbnail that is not base64", ({ photos }) => (photos[1].thumbnail = "????")],
  [
    "a record past the size limit",
    ({ photos }) => (photos[1].thumbnail = "A".repeat(2 * MAX_RECORD_LENGTH)),
  ],
])("refuses a backup with %s as damaged", (_name, edit) =>
  expectRefusal(editBackup(edit), "damaged"),
);

it.each<[string, (text: string) => string]>([
  ["a lost quote", (text) => text.replace('"title"', 'title"')],
  ["a lost brace", (text) => text.replace("null},", "null,")],
  ["a lost comma", (text) => text.replace("null},", "null}")],
  ["a trailing comma", (text) => text.replace("}\n],", "},\n],")],
  ["text after an array", (text) => text.replace("\n],", "\n]x,")],
])("refuses a backup with %s as damaged", (_name, edit) =>
  expectRefusal(edit(backupText), "damaged"),
);

it.each<[string, () => string]>([
  [
    "the coordinates of place 2, “Rio”.",
    () => editBackup(({ places }) => Object.assign(places[1], { title: "Rio", latitude: 91 })),
  ],
  ["the title of place 1.", () => editBackup(({ places }) => (places[0].title = 7))],
  ["the colour of list 2, “Nature”.", () => editBackup(({ lists }) => (lists[1].color = "red"))],
  ["the picture of photo 2.", () => editBackup(({ photos }) => (photos[1].thumbnail = "?"))],
  ["can’t read place 1.", () => backupText.replace('"latitude":', '"latitude":x')],
])("tells the user about %s", async (expectedText, createText) => {
  const runtime = await createTestRuntime();
  const error = await restoreText(runtime, createText()).catch((error) => error);
  expect(describeFailure(runtime.services.files, error)).toContain(expectedText);
});

it("ignores unknown keys", async () => {
  const text = editBackup((backup) => Object.assign(backup, { a: [[], {}], b: [], c: { d: [1] } }));
  expect(await restoreOnNewPhone(text)).toEqual(await restoreOnNewPhone(backupText));
});

it("refuses a file that is not UTF-8 as not a backup", async () => {
  const jpegStart = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0);
  const read: PickedDocument["read"] = (handleChunk) => handleChunk(jpegStart);
  const document = { byteCount: jpegStart.length, read, release() {} };

  const reading = readBackup(await createTestRuntime(), document, ignoreProgress);

  await expect(reading).rejects.toMatchObject({ reason: "notBackup" });
});

it("refuses text after the end of a backup", () => expectRefusal(`${backupText}{}`, "damaged"));

it("ignores file paths and asset ids in the file", async () => {
  const deviceFields = { thumbnailPath: "../a", copiedPath: "../b", libraryAssetId: "asset-1" };
  const text = editBackup(({ photos }) => Object.assign(photos[0], deviceFields));
  expect(await restoreOnNewPhone(text)).toEqual(await restoreOnNewPhone(backupText));
});

it("does not let the file make a built-in list deletable", async () => {
  const { lists } = await restoreOnNewPhone(editBackup(({ lists }) => (lists[0].builtIn = false)));
  expect(lists.map(({ builtIn }) => builtIn)).toEqual([true, true, true, true]);
});

it("refuses too many places from the header alone", async () => {
  const header = '{"format":"roamink-backup","counts":{"lists":4,"places":100001,"photos":0},';
  await expectRefusal(header, "tooLarge");
});

it("refuses a file past the size limit without reading it", async () => {
  const document = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, read: jest.fn(), release() {} };

  const reading = readBackup(await createTestRuntime(), document, ignoreProgress);

  await expect(reading).rejects.toMatchObject({ reason: "tooLarge" });
  expect(document.read).not.toHaveBeenCalled();
});

it.each([
  ["an array", JSON.stringify(Array(100_000).fill({ lat: 1 }))],
  ["an object", JSON.stringify({ locations: Array(100_000).fill({ lat: 1 }) })],
])("refuses another app's large file that is %s from its first chunk", async (_name, text) => {
  const reportProgress = jest.fn(ignoreProgress);

  const reading = readBackup(await createTestRuntime(), createPickedDocument(text), reportProgress);

  await expect(reading).rejects.toMatchObject({ reason: "notBackup" });
  expect(reportProgress).not.toHaveBeenCalled();
});

it("releases the picked file after a refusal", async () => {
  const document = { ...createPickedDocument("{}"), release: jest.fn() };
  await expect(readBackup(await createTestRuntime(), document, ignoreProgress)).rejects.toThrow();
  expect(document.release).toHaveBeenCalled();
});
