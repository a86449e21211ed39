import type { List } from "./records";
import { EPOCH_TIMESTAMP } from "./timestamps";

export const BUILT_IN_LIST_IDS = {
  memories: "6038fd99-1129-4d4a-b276-08e7c17d6985",
  nature: "ba4620f1-bf40-454d-8625-823118648902",
  travel: "0635b9e6-f044-4dec-be46-0cdc513b21b2",
  restaurants: "e049949d-5950-41da-956a-99fa53834417",
} as const;

/** Fixed ids and an epoch `updatedAt` keep a second device from duplicating them or undoing a rename. */
export const BUILT_IN_LISTS: List[] = [
  { id: BUILT_IN_LIST_IDS.memories, name: "Memories", color: "#9550C8" },
  { id: BUILT_IN_LIST_IDS.nature, name: "Nature", color: "#2C8A57" },
  { id: BUILT_IN_LIST_IDS.travel, name: "Travel", color: "#2470CC" },
  { id: BUILT_IN_LIST_IDS.restaurants, name: "Restaurants", color: "#D6452F" },
].map((list, sortOrder) => ({
  ...list,
  sortOrder,
  builtIn: true,
  updatedAt: EPOCH_TIMESTAMP,
  deletedAt: null,
}));
