import type { LucideIcon } from "lucide-react-native";
import Heart from "lucide-react-native/icons/heart";
import MapPin from "lucide-react-native/icons/map-pin";
import Plane from "lucide-react-native/icons/plane";
import Trees from "lucide-react-native/icons/trees";
import Utensils from "lucide-react-native/icons/utensils";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";

const BUILT_IN_ICONS = new Map<string | undefined, LucideIcon>([
  [BUILT_IN_LIST_IDS.memories, Heart],
  [BUILT_IN_LIST_IDS.nature, Trees],
  [BUILT_IN_LIST_IDS.travel, Plane],
  [BUILT_IN_LIST_IDS.restaurants, Utensils],
]);

/** Returns a built-in list's own icon, and a pin for the user's lists and for no list. */
export function getListIcon(listId: string | undefined): LucideIcon {
  return BUILT_IN_ICONS.get(listId) ?? MapPin;
}
