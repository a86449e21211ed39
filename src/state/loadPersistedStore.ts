import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/KeyValueStorage";

export interface PersistedStore<State> extends Omit<StoreApi<State>, "setState"> {
  /** Applies `changes` at once. The promise rejects when they could not be stored. */
  update(changes: Partial<State>): Promise<void>;
}

/**
 * Loads the JSON object at `key`; `schema` supplies the defaults. A failed read rejects, whereas
 * zustand's persist middleware would start from the defaults and overwrite the stored value.
 */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
): Promise<PersistedStore<State>> {
  const initialState = schema.parse(JSON.parse((await storage.getItem(key)) ?? "{}"));
  const { setState, ...store } = createStore<State>(() => initialState);
  return {
    ...store,
    async update(changes) {
      setState(changes);
      await storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
