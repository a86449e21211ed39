import { createStore, type StoreApi } from "zustand/vanilla";

import type { Journal } from "@/db/createJournal";
import type { List } from "@/db/records";

export interface ListsState {
  /** The live lists in the user's order. */
  lists: readonly List[];
  listsById: ReadonlyMap<string, List>;
}

export function createListsStore(journal: Journal): StoreApi<ListsState> {
  function readState(): ListsState {
    const lists = journal.lists.findLive();
    return { lists, listsById: new Map(lists.map((list) => [list.id, list])) };
  }

  const store = createStore(readState);
  journal.subscribe((change) => {
    if (change.lists.length > 0) store.setState(readState());
  });
  return store;
}
