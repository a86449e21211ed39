import { type Frame, toPixels } from "./shapes";

const MIN_ZOOM = 9.5;
/** Each lattice has `2 ** level` cells across the world. Coarser ones are drawn wider. */
const LATTICE_LEVELS = [20, 18, 16, 14, 12];
const MIN_CELL_SIZE = 20;
const MAX_CELL_SIZE = 1500;
const JITTER = 0.55;
const MISSING_STREET_RATIO = 0.22;

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashCell(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + seed * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function traceLattice(cellCount: number, frame: Frame): Path2D {
  function getJunction(column: number, row: number): [number, number] {
    const x = (column + JITTER * hashCell(column, row, 1)) / cellCount;
    const y = (row + JITTER * hashCell(column, row, 2)) / cellCount;
    return toPixels({ x, y }, frame);
  }

  const path = new Path2D();
  const firstColumn = Math.floor(frame.left * cellCount) - 1;
  for (let row = Math.floor(frame.top * cellCount) - 1; row <= frame.bottom * cellCount; row++) {
    for (let column = firstColumn; column <= frame.right * cellCount; column++) {
      [getJunction(column + 1, row), getJunction(column, row + 1)].forEach((neighbour, index) => {
        if (hashCell(column, row, 3 + index) < MISSING_STREET_RATIO) return;
        path.moveTo(...getJunction(column, row));
        path.lineTo(...neighbour);
      });
    }
  }
  return path;
}

/**
 * Draws invented streets within `land`. The bundled data has none, and a blank map gives no sense
 * of scale or movement at city zoom.
 */
export function drawStreetPattern(
  context: CanvasRenderingContext2D,
  frame: Frame,
  land: Path2D,
  color: string,
): void {
  if (frame.zoom < MIN_ZOOM) return;
  context.save();
  context.clip(land, "evenodd");
  context.strokeStyle = color;
  context.lineCap = "round";
  for (const level of LATTICE_LEVELS) {
    const cellSize = frame.worldSize / 2 ** level;
    if (cellSize < MIN_CELL_SIZE || cellSize > MAX_CELL_SIZE) continue;
    context.lineWidth = Math.sqrt(cellSize) / 3.5;
    context.stroke(traceLattice(2 ** level, frame));
  }
  context.restore();
}
