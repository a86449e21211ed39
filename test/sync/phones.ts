import type { Place } from "@/db/records";
import { cleanUpPhotos } from "@/features/photos/cleanUpPhotos";
import { createSyncController, type SyncController } from "@/features/sync/createSyncController";
import { buildRemotePhoto } from "@/features/sync/mergeRecords";

import { createHeadlessServices, type TestServices } from "../createHeadlessServices";
import { createTestRuntime, type TestRuntime } from "../createTestRuntime";
import { buildPlaceFields, PARIS } from "../factories";
import { createFakeSignInBrowser } from "../fakes/createFakeSignInBrowser";
import { createFakeSyncApi } from "../fakes/createFakeSyncApi";
import { createFakeSyncServer, type FakeSyncServer } from "../fakes/createFakeSyncServer";

/** A running app without its UI. Its tests use Jest's fake timers. */
export interface Phone extends TestRuntime {
  sync: SyncController;
  kill(): void;
}

export const THUMBNAIL_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
export const MAX_BACKOFF_MS = 5 * 60_000;
export const TAKEN_AT = "2026-09-14T10:00:00.000Z";

/** Long enough for a write to reach another phone, and shorter than the first backoff. */
const PROPAGATION_TIME_MS = 900;

export async function advanceTime(milliseconds = PROPAGATION_TIME_MS): Promise<void> {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

export function createPhoneServices(server: FakeSyncServer): TestServices {
  const services = createHeadlessServices();
  const syncApi = createFakeSyncApi(services.network, server);
  let clockSkewMs = 0;
  const clock = {
    now: () => Date.now() + clockSkewMs,
    advance: (milliseconds: number) => void (clockSkewMs += milliseconds),
  };
  return { ...services, syncApi, clock, signInBrowser: createFakeSignInBrowser(syncApi) };
}

export async function launchPhone(services: TestServices): Promise<Phone> {
  const runtime = await createTestRuntime(services);
  cleanUpPhotos(runtime);
  const sync = createSyncController(runtime);
  const phone = { ...runtime, sync, kill: sync.start() };
  await advanceTime(0);
  return phone;
}

export function createPhone(server = createFakeSyncServer()): Promise<Phone> {
  return launchPhone(createPhoneServices(server));
}

export async function restartPhone(phone: Phone): Promise<Phone> {
  phone.kill();
  await advanceTime(0);
  return launchPhone(phone.services);
}

export async function signIn(phone: Phone, subject = "ada"): Promise<Phone> {
  await phone.sync.beginSignIn();
  await phone.sync.completeSignIn({ code: phone.services.signInBrowser.logIn(subject) });
  await advanceTime();
  return phone;
}

/** Returns two phones that are signed in to one journal, and the server's copy of it. */
export async function createPhonePair() {
  const server = createFakeSyncServer();
  const first = await signIn(await createPhone(server));
  const second = await signIn(await createPhone(server));
  return { server, cloud: server.getJournal("ada"), first, second };
}

export async function setOnline(phone: Phone, isOnline: boolean): Promise<void> {
  phone.services.network.setOnline(isOnline);
  await advanceTime();
}

export async function createPlaceWithPhoto(
  { journal, services }: TestRuntime,
  bytes = THUMBNAIL_BYTES,
): Promise<Place & { photoId: string }> {
  const photo = {
    ...buildRemotePhoto(services.random.createUuid()),
    ...PARIS,
    takenAt: TAKEN_AT,
    libraryAssetId: "asset-1",
    thumbnailState: "pendingUpload" as const,
  };
  await services.files.writeBytes(photo.thumbnailPath, bytes);
  return journal.transact(() => {
    journal.photos.write([photo]);
    return { ...journal.places.create(buildPlaceFields({ photoId: photo.id })), photoId: photo.id };
  });
}

/** Returns null unless the thumbnail is ready to be shown. */
export async function readThumbnail(phone: Phone, photoId: string): Promise<Uint8Array | null> {
  const photo = phone.journal.photos.findById(photoId);
  if (!photo || photo.thumbnailState === "pendingDownload") return null;
  return phone.services.files.readBytes(photo.thumbnailPath);
}

export function countPlaces(phone: Phone): number {
  return phone.stores.pins.getState().pins.size;
}
