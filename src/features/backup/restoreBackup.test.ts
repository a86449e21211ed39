import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

import { createTestRuntime, type TestRuntime } from "../../../test/createTestRuntime";
import {
  createBackupText,
  createStallingProgress,
  createPhoto,
  createPhotoPlace,
  ignoreProgress,
  readJournalSnapshot,
  restoreText,
} from "../../../test/documents";
import { createPlaces } from "../../../test/factories";
import { createPickedDocument } from "../../../test/fakes/createFakeDocumentExchange";
import { cleanUpPhotos } from "../photos/cleanUpPhotos";
import { releasePhoto } from "../photos/releasePhoto";
import { readBackup } from "./readBackup";
import { restoreBackup } from "./restoreBackup";
import { clearStagingDirectory } from "./stagedThumbnails";

async function createBackedUpPhone(photoOverrides = {}) {
  const runtime = await createTestRuntime();
  const list = runtime.journal.lists.create({ name: "Coffee", color: "#A8730A" });
  const { place, photo } = await createPhotoPlace(runtime, photoOverrides);
  await createPhotoPlace(runtime);
  return { ...runtime, runtime, list, place, photo, text: await createBackupText(runtime) };
}

describe("duplicates", () => {
  it.each(["replace", "keep"] as const)(
    "changes nothing on a second restore with %s",
    async (choice) => {
      const { text } = await createBackedUpPhone();
      const runtime = await createTestRuntime();
      await restoreText(runtime, text);
      const snapshot = await readJournalSnapshot(runtime);

      await restoreText(runtime, text, choice);

      expect(await readJournalSnapshot(runtime)).toEqual(snapshot);
    },
  );

  it("counts no built-in list as a duplicate on a new phone", async () => {
    const { runtime, journal } = await createBackedUpPhone();
    journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });

    const result = await restoreText(await createTestRuntime(), await createBackupText(runtime));

    expect(result).toMatchObject({ addedPlaceCount: 2, addedListCount: 1, duplicateCount: 0 });
  });

  it.each([
    ["replace", "Café"],
    ["keep", "Renamed"],
  ] as const)("with %s leaves a renamed place titled %s", async (choice, expectedTitle) => {
    const { runtime, journal, place, text } = await createBackedUpPhone();
    journal.places.update(place.id, { title: "Renamed" });

    await restoreText(runtime, text, choice);

    expect(journal.places.findById(place.id)?.title).toBe(expectedTitle);
  });

  it.each([
    ["replace", "Travel"],
    ["keep", "Trips"],
  ] as const)("with %s leaves a renamed built-in list named %s", async (choice, expectedName) => {
    const { runtime, journal, text } = await createBackedUpPhone();
    journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });

    await restoreText(runtime, text, choice);

    expect(journal.lists.findLive()[2]?.name).toBe(expectedName);
  });

  it("keeps places that are not in the backup", async () => {
    const { runtime, journal, text } = await createBackedUpPhone();
    const [newPlace] = createPlaces(journal, 1);
    await restoreText(runtime, text, "replace");
    expect(journal.places.findById(newPlace!.id)).toEqual(newPlace);
  });

  it("revives a deleted list", async () => {
    const { runtime, journal, list, text } = await createBackedUpPhone();
    journal.lists.remove(list.id);
    await restoreText(runtime, text, "keep");
    expect(journal.lists.findLive().at(-1)?.name).toBe("Coffee");
  });
});

describe("photos", () => {
  it("brings back the thumbnail of a deleted place", async () => {
    const { runtime, journal, services, place, photo, text } = await createBackedUpPhone();
    journal.places.remove(place.id);
    releasePhoto(runtime, photo.id);

    await restoreText(runtime, text, "keep");

    expect(await services.files.readBytes(photo.thumbnailPath)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("keeps this phone's link to the original", async () => {
    const { runtime, journal, photo, text } = await createBackedUpPhone({ libraryAssetId: "a" });
    await restoreText(runtime, text, "replace");
    expect(journal.photos.findById(photo.id)?.libraryAssetId).toBe("a");
  });

  it("fills in a thumbnail that sync has not downloaded", async () => {
    const { runtime, journal, services, photo, text } = await createBackedUpPhone();
    journal.photos.write([{ ...photo, thumbnailState: "pendingDownload" }]);
    services.files.remove(photo.thumbnailPath);

    await restoreText(runtime, text, "keep");

    expect(journal.photos.findById(photo.id)?.thumbnailState).toBe("pendingUpload");
    expect(services.files.exists(photo.thumbnailPath)).toBe(true);
  });

  it("queues the download of a thumbnail that the backup lacks", async () => {
    const { photo, text } = await createBackedUpPhone({ thumbnailState: "pendingDownload" });
    const runtime = await createTestRuntime();
    await restoreText(runtime, text);
    expect(runtime.journal.photos.findById(photo.id)?.thumbnailState).toBe("pendingDownload");
  });

  it.each(["replace", "keep"] as const)("with %s leaves no unused photo behind", async (choice) => {
    const { runtime, journal, place, photo, text } = await createBackedUpPhone();
    journal.places.update(place.id, { photoId: (await createPhoto(runtime)).id });
    releasePhoto(runtime, photo.id);

    await restoreText(runtime, text, choice);

    const { photos, files } = await readJournalSnapshot(runtime);
    expect([photos.length, files.length]).toEqual([2, 2]);
  });
});

describe("all or nothing", () => {
  let text: string;
  let runtime: TestRuntime;
  let snapshot: unknown;

  beforeEach(async () => {
    ({ text } = await createBackedUpPhone());
    runtime = await createTestRuntime();
    await createPhotoPlace(runtime);
    snapshot = await readJournalSnapshot(runtime);
  });

  // The first call is in the read, and the others follow each of the two thumbnails' moves.
  it.each([1, 2, 3])(
    "changes nothing when the app is killed at progress call %d",
    async (callCount) => {
      const { reportProgress, stalled } = createStallingProgress(callCount);
      void readBackup(runtime, createPickedDocument(text), reportProgress).then((backup) =>
        restoreBackup(runtime, backup, "replace", reportProgress),
      );
      await stalled;

      const relaunched = await createTestRuntime(runtime.services);
      cleanUpPhotos(relaunched);
      clearStagingDirectory(relaunched.services.files);

      expect(await readJournalSnapshot(relaunched)).toEqual(snapshot);
    },
  );

  it("changes nothing when the last write of the transaction fails", async () => {
    jest.spyOn(runtime.journal.photos, "write").mockImplementation(() => {
      throw new Error("SQLITE_FULL");
    });
    await expect(restoreText(runtime, text)).rejects.toThrow("SQLITE_FULL");
    expect(await readJournalSnapshot(runtime)).toEqual(snapshot);
  });

  it("changes nothing when the disk fills up between two thumbnails", async () => {
    runtime.services.files.fillDiskAfter(1);
    await expect(restoreText(runtime, text)).rejects.toThrow("ENOSPC");
    expect(await readJournalSnapshot(runtime)).toEqual(snapshot);
  });

  it("changes nothing when it is cancelled", async () => {
    const backup = await readBackup(runtime, createPickedDocument(text), ignoreProgress);
    const cancel = () => Promise.reject(new Error("Cancelled"));
    await expect(restoreBackup(runtime, backup, "keep", cancel)).rejects.toThrow("Cancelled");
    expect(await readJournalSnapshot(runtime)).toEqual(snapshot);
  });
});
