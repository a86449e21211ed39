import type { LucideIcon } from "lucide-react-native";
import { useMemo } from "react";
import { useStore } from "zustand";

import type { List } from "@/db/records";
import { useRuntime } from "@/state/useRuntime";
import { NO_LIST_COLOR } from "@/theme/palette";

import { getListIcon } from "./getListIcon";

export interface ListAppearance {
  color: string;
  icon: LucideIcon;
  /** False for the user's own lists and for no list, which share one icon. */
  hasOwnIcon: boolean;
}

/** Returns a place's first list, skipping the ids of unknown and deleted lists. */
export function findFirstList(
  listIds: readonly string[],
  listsById: ReadonlyMap<string, List>,
): List | undefined {
  return listIds.map((id) => listsById.get(id)).find((list) => list !== undefined);
}

/** Returns the colour and icon of the first list in `listIds`, or grey when there is none. */
export function useListAppearance(listIds: readonly string[]): ListAppearance {
  const { lists } = useRuntime().stores;
  const id = useStore(lists, ({ listsById }) => findFirstList(listIds, listsById)?.id);
  const color = useStore(lists, ({ listsById }) => findFirstList(listIds, listsById)?.color);
  return useMemo(() => {
    const icon = getListIcon(id);
    return { color: color ?? NO_LIST_COLOR, icon, hasOwnIcon: icon !== getListIcon(undefined) };
  }, [id, color]);
}
