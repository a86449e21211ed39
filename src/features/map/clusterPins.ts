import { type Coordinate, formatDegrees } from "@/lib/coordinates";
import { getWorldSize, unprojectPoint } from "@/lib/mercator";
import type { ProjectedPin } from "@/state/createPinsStore";

import { CELL_SIZE, type CellGroup, getColumnCount, groupByCell } from "./groupByCell";
import { createViewportTest, findInViewport, type MapViewport } from "./viewport";

/** The pins of one marker: a single pin, or several that would overlap. */
export interface PinGroup {
  key: string;
  coordinate: Coordinate;
  pins: ProjectedPin[];
}

const MAX_UNCLUSTERED_PIN_COUNT = 200;

/** Markers are drawn this far beyond the screen, so that a short pan uncovers no empty edge. */
const OVERSCAN = 2 * CELL_SIZE;
/** The diameter of a large cluster marker, in points. */
const MIN_CLUSTER_DISTANCE = 48;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

function groupByCoordinate(pins: readonly ProjectedPin[]): PinGroup[] {
  const groups = new Map<string, PinGroup>();
  for (const pin of pins) {
    const key = `${formatDegrees(pin.latitude)},${formatDegrees(pin.longitude)}`;
    const group = groups.get(key) ?? { key, coordinate: pin, pins: [] };
    group.pins.push(pin);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Joins each cell to a larger neighbour whose marker would overlap its own. */
function mergeOverlappingCells(
  cells: CellGroup<ProjectedPin>[],
  zoom: number,
): CellGroup<ProjectedPin>[] {
  const columnCount = getColumnCount(zoom);
  const minDistance = MIN_CLUSTER_DISTANCE / getWorldSize(Math.floor(zoom));
  const keptCells = new Map<number, CellGroup<ProjectedPin>>();

  function findOverlappingCell({
    index,
    center,
  }: CellGroup<ProjectedPin>): CellGroup<ProjectedPin> | undefined {
    const column = index % columnCount;
    for (const rowOffset of NEIGHBOUR_OFFSETS) {
      for (const columnOffset of NEIGHBOUR_OFFSETS) {
        const rowStart = index - column + rowOffset * columnCount;
        const other = keptCells.get(
          rowStart + ((column + columnOffset + columnCount) % columnCount),
        );
        if (!other) continue;
        const deltaX = other.center.x - center.x;
        const distance = Math.hypot(deltaX - Math.round(deltaX), other.center.y - center.y);
        if (distance < minDistance) return other;
      }
    }
    return undefined;
  }

  for (const cell of cells) {
    const largerCell = findOverlappingCell(cell);
    if (largerCell) largerCell.items = largerCell.items.concat(cell.items);
    else keptCells.set(cell.index, cell);
  }
  return [...keptCells.values()];
}

/** Groups `pins` so that no two markers overlap at `zoom`. Returns the largest groups first. */
function groupOverlappingPins(pins: readonly ProjectedPin[], zoom: number): PinGroup[] {
  return mergeOverlappingCells(groupByCell(pins, zoom), zoom).map(({ index, items, center }) => ({
    key: `${Math.floor(zoom)}/${index}`,
    coordinate: unprojectPoint(center),
    pins: items,
  }));
}

/** Returns the markers for `viewport`: every pin, or clusters when over 200 pins are visible. */
export function clusterPins(pins: readonly ProjectedPin[], viewport: MapViewport): PinGroup[] {
  if (pins.length <= MAX_UNCLUSTERED_PIN_COUNT) return groupByCoordinate(pins);

  const nearbyPins = findInViewport(pins, viewport, OVERSCAN);
  if (nearbyPins.length <= MAX_UNCLUSTERED_PIN_COUNT) return groupByCoordinate(nearbyPins);

  const isVisible = createViewportTest(viewport);
  const visiblePins: ProjectedPin[] = [];
  for (const pin of nearbyPins) {
    if (isVisible(pin)) visiblePins.push(pin);
    if (visiblePins.length > MAX_UNCLUSTERED_PIN_COUNT) {
      return groupOverlappingPins(nearbyPins, viewport.camera.zoom);
    }
  }
  return groupByCoordinate(visiblePins);
}
