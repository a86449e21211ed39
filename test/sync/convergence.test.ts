import { array, assert, asyncProperty, constantFrom, integer, nat, record } from "fast-check";

import type { List, Place } from "@/db/records";
import { countPendingChanges } from "@/db/syncQueue";

import { buildPlaceFields, PARIS_ADDRESS } from "../factories";
import { createFakeSyncServer } from "../fakes/createFakeSyncServer";
import { clearFaults, UNREACHABLE } from "./faults";
import {
  advanceTime,
  createPhone,
  createPlaceWithPhoto,
  readThumbnail,
  restartPhone,
  signIn,
  type Phone,
} from "./phones";

const SEED = 20_261_015;
const RUN_COUNT = 40;
const PHONE_COUNT = 3;
const QUIET_TIME_MS = 60_000;

const ACTIONS = [
  ...["createPlace", "createPlaceWithPhoto", "renamePlace", "renamePlace", "deletePlace"],
  ...["geocodePlace", "createList", "renameList", "deleteList"],
  ...["dropReplies", "delayReplies", "clearFaults", "toggleNetwork", "restart", "resetServer"],
] as const;

const stepArbitrary = record({
  action: constantFrom(...ACTIONS),
  phoneIndex: nat(PHONE_COUNT - 1),
  targetIndex: nat(2),
  pauseMs: constantFrom(0, 0, 1_000, 3_000),
});
const skewSecondsArbitrary = array(integer({ min: -7_200, max: 7_200 }), {
  minLength: PHONE_COUNT,
  maxLength: PHONE_COUNT,
});

type Step = { action: (typeof ACTIONS)[number]; targetIndex: number };

/** What a user's edit decides. Automatic edits never change it. */
function describeContent(row: Place | List): string {
  if (row.deletedAt) return "deleted";
  return "title" in row ? row.title : row.name;
}

/** Automatic edits add milliseconds, so edits within one second of each other are a tie. */
function getEditSecond(row: Place | List): number {
  return Math.floor(Date.parse(row.updatedAt) / 1_000);
}

/** Makes a user's edit or an automatic one, and returns the user's edit. */
async function editJournal(phone: Phone, { action, targetIndex }: Step, label: string) {
  const { places, lists } = phone.journal;
  const placeIds = [...phone.stores.pins.getState().pins.keys()];
  const placeId = placeIds[targetIndex % placeIds.length];
  const liveLists = lists.findLive().reverse();
  const list = liveLists[targetIndex];

  if (action === "createPlace") {
    return places.create(buildPlaceFields({ title: label, listIds: list ? [list.id] : [] }));
  }
  if (action === "createPlaceWithPhoto") return createPlaceWithPhoto(phone);
  if (action === "createList") return lists.create({ name: label, color: "#A8730A" });
  if (action === "renamePlace" && placeId) return places.update(placeId, { title: label });
  if (action === "deletePlace" && placeId) return places.remove(placeId);
  if (action === "renameList" && list) return lists.update(list.id, { name: label });
  if (action === "deleteList" && list && !list.builtIn) {
    lists.remove(list.id);
    return lists.findAll().find(({ id }) => id === list.id);
  }
  if (action === "geocodePlace" && placeId) {
    places.updateAutomatically(placeId, { ...PARIS_ADDRESS, address: label });
  }
}

/** Applies a fault, and returns the phone, which a restart replaces. */
async function injectFault(phone: Phone, { action }: Step): Promise<Phone> {
  const { syncApi, network } = phone.services;
  if (action === "restart") return restartPhone(phone);
  if (action === "toggleNetwork") network.setOnline(!network.isOnline());
  if (action === "resetServer") syncApi.server.getJournal("ada").reset();
  if (action === "clearFaults") clearFaults(phone);
  if (action === "dropReplies") {
    syncApi.intercept = (_name, send) => send().then(() => Promise.reject(UNREACHABLE));
  }
  if (action === "delayReplies") {
    syncApi.intercept = (_name, send) =>
      send().finally(() => new Promise((resolve) => setTimeout(resolve, 1_500)));
  }
  return phone;
}

function readLiveJournal({ journal, stores }: Phone) {
  const places = journal.places.findByIds([...stores.pins.getState().pins.keys()]);
  places.sort((first, second) => first.id.localeCompare(second.id));
  return { places, lists: journal.lists.findLive() };
}

function expectLatestEditsSurvive({ journal }: Phone, edits: (Place | List)[]): void {
  for (const id of new Set(edits.map((edit) => edit.id))) {
    const versions = edits.filter((edit) => edit.id === id);
    const latestSecond = Math.max(...versions.map(getEditSecond));
    const latestEdits = versions.filter((edit) => getEditSecond(edit) === latestSecond);
    const row =
      journal.places.findById(id) ?? journal.lists.findAll().find((list) => list.id === id);
    expect(latestEdits.map(describeContent)).toContain(row && describeContent(row));
  }
}

/** A deleted place's photo is released, so only a photo that was never deleted must survive. */
async function expectThumbnailsSurvive(phone: Phone, edits: (Place | List)[]): Promise<void> {
  for (const { id, photoId } of readLiveJournal(phone).places) {
    const wasDeleted = edits.some((edit) => edit.id === id && edit.deletedAt);
    if (photoId && !wasDeleted) expect(await readThumbnail(phone, photoId)).not.toBeNull();
  }
}

async function createPhones(skewSeconds: number[]): Promise<Phone[]> {
  const server = createFakeSyncServer();
  server.getJournal("ada").pageSize = 3;
  const phones: Phone[] = [];
  for (const seconds of skewSeconds) {
    const phone = await signIn(await createPhone(server));
    phone.services.clock.advance(seconds * 1_000);
    phones.push(phone);
  }
  return phones;
}

beforeEach(() => {
  jest.useFakeTimers();
  // Fixes the backoff's jitter, so that the seed reproduces a failure.
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

it("converges on the latest edit of every record across three faulty phones", async () => {
  const steps = array(stepArbitrary, { minLength: 20, maxLength: 60, size: "max" });
  const property = asyncProperty(skewSecondsArbitrary, steps, async (skewSeconds, steps) => {
    jest.clearAllTimers();
    const phones = await createPhones(skewSeconds);
    jest.setSystemTime(Date.UTC(2026, 9, 15));
    const edits: (Place | List)[] = [];

    for (const [stepIndex, step] of steps.entries()) {
      const phone = await injectFault(phones[step.phoneIndex]!, step);
      phones[step.phoneIndex] = phone;
      const edit = await editJournal(phone, step, `Edit ${stepIndex}`);
      if (edit) edits.push(edit);
      await advanceTime(step.pauseMs);
    }

    for (const phone of phones) {
      clearFaults(phone);
      phone.services.network.setOnline(true);
      phone.services.lifecycle.enterForeground();
    }
    await advanceTime(QUIET_TIME_MS);

    for (const phone of phones) {
      expect(readLiveJournal(phone)).toEqual(readLiveJournal(phones[0]!));
      expect(countPendingChanges(phone.journal.database)).toBe(0);
      expectLatestEditsSurvive(phone, edits);
      await expectThumbnailsSurvive(phone, edits);
    }
  });
  await assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
