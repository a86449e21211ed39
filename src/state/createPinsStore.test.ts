import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

import { createTestRuntime } from "../../test/createTestRuntime";
import { buildPlaceFields, TOKYO } from "../../test/factories";

async function createStoreWithPlace() {
  const runtime = await createTestRuntime();
  const { id } = runtime.journal.places.create(buildPlaceFields());
  return { ...runtime, id, getPins: () => runtime.stores.pins.getState().pins };
}

it("keeps its state when a title or the notes change", async () => {
  const { journal, stores, id } = await createStoreWithPlace();
  const state = stores.pins.getState();

  journal.places.update(id, { title: "Bistro", notes: "Open late" });

  expect(stores.pins.getState()).toBe(state);
});

it("changes the identity of its pins when a place moves", async () => {
  const { journal, id, getPins } = await createStoreWithPlace();
  const pins = getPins();

  journal.places.update(id, TOKYO);

  expect(getPins()).not.toBe(pins);
});

it.each([TOKYO, { countryCode: "BE" }, { listIds: [BUILT_IN_LIST_IDS.nature] }])(
  "applies the change %j",
  async (changes) => {
    const { journal, id, getPins } = await createStoreWithPlace();

    journal.places.update(id, changes);

    expect(getPins().get(id)).toMatchObject(changes);
  },
);

it("drops a deleted place", async () => {
  const { journal, id, getPins } = await createStoreWithPlace();

  journal.places.remove(id);

  expect(getPins().size).toBe(0);
});

it("reads the same pins after a restart", async () => {
  const { journal, services, getPins } = await createStoreWithPlace();
  journal.places.remove(journal.places.create(buildPlaceFields()).id);

  const restarted = await createTestRuntime(services);

  expect([...restarted.stores.pins.getState().pins.values()]).toEqual([...getPins().values()]);
});
