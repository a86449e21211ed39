import type { StoreApi } from "zustand/vanilla";

import { createJournal, type Journal } from "@/db/createJournal";
import type { Services } from "@/services/Services";

import { cameraSchema, type CameraState } from "./cameraSchema";
import { createFilterStore, type FilterState } from "./createFilterStore";
import { createListsStore, type ListsState } from "./createListsStore";
import { createMapStore, type MapState } from "./createMapStore";
import { createPinsStore, type PinsState } from "./createPinsStore";
import { draftSchema, type DraftState } from "./draftSchema";
import { loadPersistedStore, type PersistedStore } from "./loadPersistedStore";
import { settingsSchema, type Settings } from "./settingsSchema";
import { syncStateSchema, type SyncState } from "./syncStateSchema";

export interface Stores {
  pins: StoreApi<PinsState>;
  lists: StoreApi<ListsState>;
  filter: StoreApi<FilterState>;
  map: StoreApi<MapState>;
  settings: PersistedStore<Settings>;
  camera: PersistedStore<CameraState>;
  draft: PersistedStore<DraftState>;
  sync: PersistedStore<SyncState>;
}

/** One running instance of the app. It imports no UI, so tests and benchmarks can run several. */
export interface Runtime {
  services: Services;
  journal: Journal;
  stores: Stores;
}

/** Rejects, without overwriting anything, when the database or a stored value fails to load. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const storage = services.keyValueStorage;
  const [database, settings, camera, draft, sync] = await Promise.all([
    services.openDatabase(),
    loadPersistedStore(storage, "settings", settingsSchema),
    loadPersistedStore(storage, "camera", cameraSchema),
    loadPersistedStore(storage, "draft", draftSchema),
    loadPersistedStore(storage, "sync", syncStateSchema),
  ]);
  const journal = createJournal({
    database,
    clock: services.clock,
    createId: services.random.createUuid,
  });
  const lists = createListsStore(journal);
  const pins = createPinsStore(journal);
  const filter = createFilterStore(lists);
  const map = createMapStore();
  return { services, journal, stores: { pins, lists, filter, map, settings, camera, draft, sync } };
}
