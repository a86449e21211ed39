import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import type { List } from "@/db/records";

import { getListIcon } from "./getListIcon";

type ListTileProps = {
  /** Without it the tile stands for "All places". */
  list?: List;
};

const TILE_SIZE = 44;

export function ListTile({ list }: ListTileProps): ReactElement {
  if (!list) return <IconTile icon={MapIcon} tone="neutral" size={TILE_SIZE} />;
  return <IconTile icon={getListIcon(list.id)} color={list.color} size={TILE_SIZE} />;
}
