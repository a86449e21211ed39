import { geoMercator } from "d3-geo";

import type { Town } from "./towns";

type CityLabel = [name: string, latitude: number, longitude: number, minZoom: number];

const MIN_POPULATION = 80_000;
const CAPITAL_WEIGHT = 4;
const TILE_SIZE_PX = 256;
const LABEL_WIDTH_PX = 96;
const LABEL_HEIGHT_PX = 40;

/** The least weighted population of a label at each zoom level. */
const POPULATION_BY_ZOOM = new Map([
  [3, 5_000_000],
  [4, 1_500_000],
  [5, 600_000],
  [6, 250_000],
  [7, 120_000],
  [8, 0],
  [9, 0],
]);

const mercator = geoMercator().scale(TILE_SIZE_PX / (2 * Math.PI));

function getWeight({ population, isCapital }: Town): number {
  return isCapital ? population * CAPITAL_WEIGHT : population;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Gives each city the lowest zoom at which it overlaps no label that is already shown. */
export function buildCityLabels(towns: Town[]): CityLabel[] {
  const pending = new Set(
    towns
      .filter((town) => town.isCapital || town.population >= MIN_POPULATION)
      .sort((first, second) => getWeight(second) - getWeight(first)),
  );
  const labels: CityLabel[] = [];
  const positions: [number, number][] = [];
  for (const [zoom, minWeight] of POPULATION_BY_ZOOM) {
    for (const town of pending) {
      if (getWeight(town) < minWeight) break;
      const [x, y] = mercator([town.longitude, town.latitude])!;
      const isOverlapping = positions.some(
        ([otherX, otherY]) =>
          Math.abs(x - otherX) < LABEL_WIDTH_PX / 2 ** zoom &&
          Math.abs(y - otherY) < LABEL_HEIGHT_PX / 2 ** zoom,
      );
      if (isOverlapping) continue;
      pending.delete(town);
      positions.push([x, y]);
      labels.push([town.name, roundDegrees(town.latitude), roundDegrees(town.longitude), zoom]);
    }
  }
  return labels;
}
