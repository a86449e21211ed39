import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import { releasePhoto } from "@/features/photos/releasePhoto";

import { createBackupText, restoreText } from "../documents";
import {
  advanceTime,
  createPhone,
  createPhonePair,
  createPlaceWithPhoto,
  readThumbnail,
  signIn,
  THUMBNAIL_BYTES,
  type Phone,
} from "./phones";

const ONE_MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers();
});

async function createBackedUpPair() {
  const pair = await createPhonePair();
  const place = await createPlaceWithPhoto(pair.first);
  pair.first.journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Trips" });
  await advanceTime(ONE_MINUTE_MS);
  return { ...pair, place, text: await createBackupText(pair.first) };
}

function findPlaceOnPhones(phones: Phone[], id: string) {
  return phones.map(({ journal }) => journal.places.findById(id));
}

it("keeps a place that a restore revived, on both phones", async () => {
  const { first, second, place, text } = await createBackedUpPair();
  first.journal.places.remove(place.id);
  releasePhoto(first, place.photoId);
  await advanceTime(ONE_MINUTE_MS);

  await restoreText(first, text, "keep");
  await advanceTime(ONE_MINUTE_MS);

  const revived = { title: "Café", deletedAt: null };
  expect(findPlaceOnPhones([first, second], place.id)).toMatchObject([revived, revived]);
  expect(await readThumbnail(second, place.photoId)).toEqual(THUMBNAIL_BYTES);
});

it("sends a replaced duplicate to the other phone, even from a slow clock", async () => {
  const { first, second, place, text } = await createBackedUpPair();
  second.journal.places.update(place.id, { title: "Renamed" });
  await advanceTime(ONE_MINUTE_MS);
  first.services.clock.advance(-60 * ONE_MINUTE_MS);

  await restoreText(first, text, "replace");
  await advanceTime(ONE_MINUTE_MS);

  expect(second.journal.places.findById(place.id)?.title).toBe("Café");
});

describe("an old backup restored on a new phone", () => {
  async function restoreOnNewPhone({
    server,
    text,
  }: Awaited<ReturnType<typeof createBackedUpPair>>) {
    await advanceTime(ONE_MINUTE_MS);
    const phone = await createPhone(server);
    await restoreText(phone, text, "replace");
    await signIn(phone);
    await advanceTime(ONE_MINUTE_MS);
    return phone;
  }

  it("does not revert a newer edit in the cloud", async () => {
    const pair = await createBackedUpPair();
    pair.first.journal.places.update(pair.place.id, { title: "Renamed" });

    const phones = [pair.first, await restoreOnNewPhone(pair)];

    const titles = findPlaceOnPhones(phones, pair.place.id).map((place) => place?.title);
    expect(titles).toEqual(["Renamed", "Renamed"]);
  });

  it("does not revert a newer name of a built-in list", async () => {
    const pair = await createBackedUpPair();
    pair.first.journal.lists.update(BUILT_IN_LIST_IDS.travel, { name: "Journeys" });

    const phones = [pair.first, await restoreOnNewPhone(pair)];

    const names = phones.map(({ journal }) => journal.lists.findLive()[2]?.name);
    expect(names).toEqual(["Journeys", "Journeys"]);
  });

  it("does not revert a newer deletion in the cloud", async () => {
    const pair = await createBackedUpPair();
    pair.first.journal.places.remove(pair.place.id);

    const phones = [pair.first, await restoreOnNewPhone(pair)];

    expect(phones.map(({ stores }) => stores.pins.getState().pins.size)).toEqual([0, 0]);
  });
});

it("uploads the places and thumbnails of a backup that the cloud has never held", async () => {
  const otherPhone = await createPhone();
  const place = await createPlaceWithPhoto(otherPhone);
  const { first, second } = await createPhonePair();

  await restoreText(first, await createBackupText(otherPhone));
  await advanceTime(ONE_MINUTE_MS);

  expect(second.journal.places.findById(place.id)).toEqual(place);
  expect(await readThumbnail(second, place.photoId)).toEqual(THUMBNAIL_BYTES);
});
