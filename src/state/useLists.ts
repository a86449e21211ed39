import { useStore } from "zustand";

import type { ListsState } from "./createListsStore";
import { useRuntime } from "./useRuntime";

export function useLists(): ListsState {
  return useStore(useRuntime().stores.lists);
}
