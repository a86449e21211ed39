import type { Coordinate } from "@/lib/coordinates";

/** About the radius of a dot, so that the dots of neighbouring cells stay distinct. */
const CELL_DEGREES = 2;
const COLUMN_COUNT = 360 / CELL_DEGREES + 1;

/** Returns one pin from each 2° cell, which bounds the drawing however large the journal is. */
export function selectGlobePins<Item extends Coordinate>(pins: readonly Item[]): Item[] {
  const pinsByCell = new Map<number, Item>();
  for (const pin of pins) {
    const row = Math.round(pin.latitude / CELL_DEGREES);
    pinsByCell.set(row * COLUMN_COUNT + Math.round(pin.longitude / CELL_DEGREES), pin);
  }
  return [...pinsByCell.values()];
}
