import { createStore, type StoreApi } from "zustand/vanilla";

import type { ListsState } from "./createListsStore";

export interface FilterState {
  /** The list that the map shows, or null for "All". */
  listId: string | null;
}

export function createFilterStore(listsStore: StoreApi<ListsState>): StoreApi<FilterState> {
  const store = createStore<FilterState>(() => ({ listId: null }));
  listsStore.subscribe(({ listsById }) => {
    const { listId } = store.getState();
    if (listId !== null && !listsById.has(listId)) store.setState({ listId: null });
  });
  return store;
}
