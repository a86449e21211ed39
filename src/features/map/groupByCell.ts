import { getWorldSize, type WorldPoint } from "@/lib/mercator";

export interface CellGroup<Item> {
  /** Identifies the cell among those of the same zoom level. */
  index: number;
  items: Item[];
  /** The mean position of `items`. */
  center: WorldPoint;
}

export const CELL_SIZE = 64;

export function getColumnCount(zoom: number): number {
  return getWorldSize(Math.floor(zoom)) / CELL_SIZE;
}

/**
 * Buckets `items` into 64 pt cells at the integer zoom, in one pass. The cells are anchored to the
 * world, so a pan leaves the groups unchanged. Returns the largest group first.
 */
export function groupByCell<Item extends WorldPoint>(
  items: readonly Item[],
  zoom: number,
): CellGroup<Item>[] {
  const columnCount = getColumnCount(zoom);
  const cells = new Map<number, { items: Item[]; sumX: number; sumY: number }>();

  for (const item of items) {
    // Longitude 180 is the same meridian as -180.
    const x = item.x === 1 ? 0 : item.x;
    const { y } = item;
    const index = Math.floor(y * columnCount) * columnCount + Math.floor(x * columnCount);
    const cell = cells.get(index);
    if (cell === undefined) {
      cells.set(index, { items: [item], sumX: x, sumY: y });
    } else {
      cell.items.push(item);
      cell.sumX += x;
      cell.sumY += y;
    }
  }

  return Array.from(cells, ([index, cell]) => ({
    index,
    items: cell.items,
    center: { x: cell.sumX / cell.items.length, y: cell.sumY / cell.items.length },
  })).sort((first, second) => second.items.length - first.items.length);
}
