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

type Action = (typeof ACTIONS)[number];

function createStepArbitrary(actions: readonly Action[], pausesMs: number[]) {
  return record({
    action: constantFrom(...actions),
    phoneIndex: nat(PHONE_COUNT - 1),
    targetIndex: nat(2),
    pauseMs: constantFrom(...pausesMs),
  });
}

const faultyStep = createStepArbitrary(ACTIONS, [0, 0, 1_000, 3_000]);
// No sync fits in these pauses, so every edit competes with the other phones' edits.
const concurrentStep = createStepArbitrary(["renamePlace", "geocodePlace"], [0, 1, 20]);
// Clocks that almost agree make concurrent edits land within milliseconds of each other.
const skewsArbitrary = constantFrom(5, 500, 7_200_000).chain((maxSkewMs) =>
  array(integer({ min: -maxSkewMs, max: maxSkewMs }), {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  }),
);

type Step = { action: Action; targetIndex: number };

interface History {
  userEdits: (Place | List)[];
  automaticEdits: Place[];
}

/** What a user's edit decides. Automatic edits never change it. */
function describeContent(row: Place | List): string {
  if (row.deletedAt) return "deleted";
  return "title" in row ? row.title : row.name;
}

/** Makes the edit of `step`, if it has one, and adds the written versions to `history`. */
async function editJournal(phone: Phone, step: Step, label: string, history: History) {
  const isAutomatic = (row: Place | List): row is Place =>
    "title" in row && (step.action === "geocodePlace" || step.action === "deleteList");
  const unsubscribe = phone.journal.subscribe(({ places, lists, hasPendingRecords }) => {
    for (const row of hasPendingRecords ? [...places, ...lists] : []) {
      if (isAutomatic(row)) history.automaticEdits.push(row);
      else history.userEdits.push(row);
    }
  });
  await applyEdit(phone, step, label);
  unsubscribe();
}

async function applyEdit(phone: Phone, { action, targetIndex }: Step, label: string) {
  const { places, lists } = phone.journal;
  const placeIds = [...phone.stores.pins.getState().pins.keys()];
  const placeId = placeIds[targetIndex % placeIds.length];
  const list = lists.findLive().reverse()[targetIndex];

  if (action === "createPlace") {
    places.create(buildPlaceFields({ title: label, listIds: list ? [list.id] : [] }));
  }
  if (action === "createPlaceWithPhoto") await createPlaceWithPhoto(phone);
  if (action === "createList") lists.create({ name: label, color: "#A8730A" });
  if (action === "renamePlace" && placeId) places.update(placeId, { title: label });
  if (action === "deletePlace" && placeId) places.remove(placeId);
  if (action === "renameList" && list) lists.update(list.id, { name: label });
  if (action === "deleteList" && list && !list.builtIn) lists.remove(list.id);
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

/**
 * Returns the contents that may survive: that of the user's edit with the greatest `updatedAt`,
 * and those that tie with it. Each automatic edit adds exactly 1 ms to the edit it builds on.
 */
function findWinningContents(id: string, { userEdits, automaticEdits }: History): string[] {
  const versions = userEdits.filter((edit) => edit.id === id);
  const latestTime = Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt)));
  const countAutomaticEdits = (version: Place | List) =>
    automaticEdits.filter((edit) => edit.id === id && edit.title === describeContent(version))
      .length;
  return versions
    .filter((version) => Date.parse(version.updatedAt) + countAutomaticEdits(version) >= latestTime)
    .map(describeContent);
}

function expectLatestEditsSurvive({ journal }: Phone, history: History): void {
  for (const id of new Set(history.userEdits.map((edit) => edit.id))) {
    const row =
      journal.places.findById(id) ?? journal.lists.findAll().find((list) => list.id === id);
    expect(findWinningContents(id, history)).toContain(row && describeContent(row));
  }
}

/** A deleted place's photo is released, so only a photo that was never deleted must survive. */
async function expectThumbnailsSurvive(phone: Phone, edits: (Place | List)[]): Promise<void> {
  for (const { id, photoId } of readLiveJournal(phone).places) {
    const wasDeleted = edits.some((edit) => edit.id === id && edit.deletedAt);
    if (photoId && !wasDeleted) expect(await readThumbnail(phone, photoId)).not.toBeNull();
  }
}

/** Returns signed-in phones that already share one place. */
async function createPhones(skewsMs: number[]): Promise<Phone[]> {
  const server = createFakeSyncServer();
  server.getJournal("ada").pageSize = 3;
  const phones: Phone[] = [];
  for (const skewMs of skewsMs) {
    const phone = await signIn(await createPhone(server));
    phone.services.clock.advance(skewMs);
    phones.push(phone);
  }
  phones[0]!.journal.places.create(buildPlaceFields());
  await advanceTime(QUIET_TIME_MS);
  return phones;
}

beforeEach(() => {
  jest.useFakeTimers();
  // Fixes the backoff's jitter, so that the seed reproduces a failure.
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

it.each([
  [
    "edit many records under faults",
    array(faultyStep, { minLength: 20, maxLength: 60, size: "max" }),
  ],
  ["compete for one place", array(concurrentStep, { minLength: 5, maxLength: 10 })],
])("three phones that %s converge on the latest edits", async (_description, steps) => {
  const property = asyncProperty(skewsArbitrary, steps, async (skewsMs, steps) => {
    jest.clearAllTimers();
    jest.setSystemTime(Date.UTC(2026, 9, 15));
    const phones = await createPhones(skewsMs);
    const history: History = { userEdits: [], automaticEdits: [] };

    for (const [stepIndex, step] of steps.entries()) {
      const phone = await injectFault(phones[step.phoneIndex]!, step);
      phones[step.phoneIndex] = phone;
      await editJournal(phone, step, `Edit ${stepIndex}`, history);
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
      expectLatestEditsSurvive(phone, history);
      await expectThumbnailsSurvive(phone, history.userEdits);
    }
  });
  await assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
