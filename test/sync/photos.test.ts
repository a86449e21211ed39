import { countMissingThumbnails } from "@/db/countMissingThumbnails";
import { findRejectedRecords } from "@/db/findRejectedRecords";
import { buildThumbnailPath, THUMBNAIL_DIRECTORY } from "@/db/photoPaths";
import { commitPlacePhoto } from "@/features/photos/commitPlacePhoto";
import { releasePhoto } from "@/features/photos/releasePhoto";
import { removePlacePhoto } from "@/features/photos/removePlacePhoto";
import { RELEASE_DELAY_MS } from "@/features/sync/reconcilePhotos";

import { buildPlaceFields, PARIS } from "../factories";
import { clearFaults, dropReply, failRequests, interceptReply, UNREACHABLE } from "./faults";
import {
  advanceTime,
  createPhone,
  createPhonePair,
  createPlaceWithPhoto,
  MAX_BACKOFF_MS,
  readThumbnail,
  setOnline,
  signIn,
  TAKEN_AT,
  THUMBNAIL_BYTES,
  type Phone,
} from "./phones";

const RETRY_TIME_MS = 10_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createSharedPhoto() {
  const pair = await createPhonePair();
  const place = await createPlaceWithPhoto(pair.first);
  await advanceTime(RETRY_TIME_MS);
  return { ...pair, placeId: place.id, photoId: place.photoId };
}

async function syncAfterReleaseDelay(phone: Phone) {
  await advanceTime(RELEASE_DELAY_MS + 1_000);
  phone.services.lifecycle.enterForeground();
  await advanceTime();
}

describe("a new photo", () => {
  it("reaches the other phone with its thumbnail", async () => {
    const { second, photoId } = await createSharedPhoto();
    expect(await readThumbnail(second, photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("leaves its libraryAssetId and paths on the phone", async () => {
    const { cloud, photoId } = await createSharedPhoto();
    const record = { entity: "photo", id: photoId, takenAt: TAKEN_AT, ...PARIS };
    expect(cloud.findRecord("photo", photoId)).toEqual(record);
  });

  it("keeps its libraryAssetId and paths when its record is pulled", async () => {
    const { first } = await createPhonePair();
    const { photoId } = await createPlaceWithPhoto(first);
    const photo = { ...first.journal.photos.findById(photoId)!, copiedPath: "photos/originals/a" };
    first.journal.photos.write([photo]);
    await advanceTime();
    expect(first.journal.photos.findById(photoId)).toEqual({ ...photo, thumbnailState: "synced" });
  });

  it("is complete when its record comes a page before its place", async () => {
    const { server, cloud, photoId } = await createSharedPhoto();
    cloud.pageSize = 1;
    const phone = await signIn(await createPhone(server));
    expect(await readThumbnail(phone, photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("is complete when its record comes a page after its place", async () => {
    const { server, cloud, photoId } = await createSharedPhoto();
    const record = cloud.findRecord("photo", photoId)!;
    cloud.purgePhoto(photoId);
    cloud.push([record]);
    cloud.thumbnails.set(photoId, THUMBNAIL_BYTES);
    cloud.pageSize = 1;
    const phone = await signIn(await createPhone(server));
    expect(phone.journal.photos.findById(photoId)).toMatchObject({
      takenAt: TAKEN_AT,
      thumbnailState: "synced",
    });
  });
});

describe("thumbnail transfers", () => {
  it("downloads a thumbnail that was uploaded long after its place", async () => {
    const { first, second } = await createPhonePair();
    failRequests(first, "uploadThumbnail");
    const { photoId } = await createPlaceWithPhoto(first);
    await advanceTime(RETRY_TIME_MS);
    expect(countMissingThumbnails(second.journal.database)).toBe(1);

    clearFaults(first);
    await advanceTime(10 * RETRY_TIME_MS);
    expect(await readThumbnail(second, photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("retries missing thumbnails together, not in one run each", async () => {
    const { first, second } = await createPhonePair();
    failRequests(first, "uploadThumbnail");
    for (let index = 0; index < 40; index += 1) await createPlaceWithPhoto(first);
    await advanceTime(2 * MAX_BACKOFF_MS);

    const pullRecords = jest.spyOn(second.services.syncApi, "pullRecords");
    await advanceTime(MAX_BACKOFF_MS);
    expect(pullRecords.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it("keeps and reports a thumbnail whose upload is refused", async () => {
    const { first } = await createPhonePair();
    const corruptBytes = Uint8Array.of(1, 2, 3);
    const { id, photoId } = await createPlaceWithPhoto(first, corruptBytes);
    await advanceTime(RETRY_TIME_MS);
    expect(await readThumbnail(first, photoId)).toEqual(corruptBytes);
    expect(findRejectedRecords(first.journal.database)).toMatchObject([
      { entity: "photo", ownerId: id },
    ]);
  });

  it("uploads the other thumbnails while one keeps failing", async () => {
    const { server, cloud, first } = await createPhonePair();
    const { photoId: failingId } = await createPlaceWithPhoto(first);
    for (let index = 0; index < 9; index += 1) await createPlaceWithPhoto(first);
    const { uploadThumbnail } = server;
    server.uploadThumbnail = (token, photoId, bytes) =>
      photoId === failingId ? Promise.reject(UNREACHABLE) : uploadThumbnail(token, photoId, bytes);
    await advanceTime(10 * RETRY_TIME_MS);
    expect(cloud.thumbnails.size).toBe(9);
  });

  it("writes no file for a photo that was removed during its download", async () => {
    const { first, second } = await createPhonePair();
    const { id } = await createPlaceWithPhoto(first);
    interceptReply(second, "downloadThumbnail", () => removePlacePhoto(second, id));
    await advanceTime(RETRY_TIME_MS);
    expect(second.services.files.listFiles(THUMBNAIL_DIRECTORY)).toEqual([]);
  });

  it("uploads a purged photo again, even when the push's reply is dropped", async () => {
    const { cloud, first, placeId, photoId } = await createSharedPhoto();
    cloud.purgePhoto(photoId);
    dropReply(first, "pushRecords");
    first.journal.places.update(placeId, { title: "Edited" });
    await advanceTime(RETRY_TIME_MS);
    expect(cloud.thumbnails.get(photoId)).toEqual(THUMBNAIL_BYTES);
  });

  it("pushes an edit before the remaining downloads", async () => {
    const { cloud, first, second } = await createPhonePair();
    await setOnline(second, false);
    for (let index = 0; index < 40; index += 1) await createPlaceWithPhoto(first);
    await advanceTime();
    second.services.syncApi.intercept = async (_name, send) => {
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return send();
    };
    await setOnline(second, true);
    await advanceTime(2_000);

    const { id } = second.journal.places.create(buildPlaceFields());
    await advanceTime(3_000);
    expect(cloud.findRecord("place", id)).toBeDefined();
    expect(countMissingThumbnails(second.journal.database)).toBeGreaterThan(0);
  });
});

describe("a photo that a pulled edit drops", () => {
  it.each([
    ["removed", (phone: Phone, id: string) => removePlacePhoto(phone, id)],
    ["deleted with its place", (phone: Phone, id: string) => phone.journal.places.remove(id)],
  ])("is released after it is %s on the other phone", async (_description, dropPhoto) => {
    const { first, second, placeId, photoId } = await createSharedPhoto();
    dropPhoto(second, placeId);
    await syncAfterReleaseDelay(first);
    expect(first.journal.photos.findById(photoId)).toBeUndefined();
    expect(first.services.files.exists(buildThumbnailPath(photoId))).toBe(false);
  });

  it("keeps its link to the original when the other phone undoes the deletion", async () => {
    const { first, second, placeId, photoId } = await createSharedPhoto();
    second.journal.places.remove(placeId);
    await advanceTime(5_000);
    second.journal.places.update(placeId, { deletedAt: null });
    await syncAfterReleaseDelay(first);
    expect(first.journal.photos.findById(photoId)?.libraryAssetId).toBe("asset-1");
  });

  it("is uploaded before its release, so that an offline Undo finds it", async () => {
    const { first, second } = await createPhonePair();
    failRequests(first, "uploadThumbnail");
    const { id, photoId } = await createPlaceWithPhoto(first);
    await advanceTime();
    second.journal.places.remove(id);
    await advanceTime();
    await setOnline(second, false);
    second.journal.places.update(id, { deletedAt: null });

    await syncAfterReleaseDelay(first);
    clearFaults(first);
    await syncAfterReleaseDelay(first);
    await setOnline(second, true);
    expect(await readThumbnail(second, photoId)).toEqual(THUMBNAIL_BYTES);
  });
});

it("fetches a released photo again when a later edit brings its place back", async () => {
  const { first, second, placeId, photoId } = await createSharedPhoto();
  await setOnline(second, false);
  first.journal.places.remove(placeId);
  releasePhoto(first, photoId);
  await advanceTime(5_000);
  second.journal.places.update(placeId, { title: "Still here" });
  await setOnline(second, true);
  await advanceTime();
  expect(await readThumbnail(first, photoId)).toEqual(THUMBNAIL_BYTES);
  expect(first.journal.photos.findById(photoId)?.takenAt).toBe(TAKEN_AT);
});

it("fetches a released photo again when a form that still held it is saved", async () => {
  const { first, second, placeId, photoId } = await createSharedPhoto();
  const photo = first.journal.photos.findById(photoId)!;
  removePlacePhoto(second, placeId);
  await syncAfterReleaseDelay(first);
  commitPlacePhoto(first, { photo, previousPhotoId: null }, () =>
    first.journal.places.update(placeId, { photoId }),
  );
  await advanceTime();
  expect(await readThumbnail(first, photoId)).toEqual(THUMBNAIL_BYTES);
});

it("keeps no record of a pulled photo that no place uses", async () => {
  const { server, first, placeId, photoId } = await createSharedPhoto();
  removePlacePhoto(first, placeId);
  await advanceTime();
  const phone = await signIn(await createPhone(server));
  expect(phone.journal.photos.findById(photoId)).toBeUndefined();
});
