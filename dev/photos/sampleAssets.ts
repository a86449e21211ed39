import { Asset } from "expo-asset";

import type { SimulatedAsset } from "./createSimulatedLibrary";
import { SAMPLE_PHOTOS, type SamplePhotoName } from "./samplePhotos";

type SampleRow = [name: SamplePhotoName, localTime: string, latitude?: number, longitude?: number];

const SAMPLE_ROWS: SampleRow[] = [
  ["picosDeEuropa", "2026-09-21 17:42", 43.1531, -4.6236],
  ["hilltopSunset", "2026-09-19 20:05", 43.3183, -1.9812],
  ["forestStream", "2026-09-18 11:20", 42.8125, -1.6458],
  ["paintbrushes", "2026-09-12 15:10"],
  ["aitzgorri", "2026-09-06 09:31", 42.8467, -2.6716],
  ["wine", "2026-09-02 19:48", 44.8378, -0.5792],
  ["dogsOnBalcony", "2026-06-27 10:15", 38.7223, -9.1393],
  ["fig", "2026-06-20 13:02", 37.9838, 23.7275],
  ["dandelions", "2026-06-14 16:37"],
  ["forestStream", "2026-06-09 08:54", 46.3683, 14.1146],
  ["aitzgorri", "2026-06-05 14:26", 46.0207, 7.7491],
  ["hilltopSunset", "2026-06-01 21:11", 43.7696, 11.2558],
  ["dandelions", "2025-04-18 12:40", 52.3676, 4.9041],
  ["paintbrushes", "2025-04-12 11:05", 48.8566, 2.3522],
  ["picosDeEuropa", "2025-04-03 15:58", 47.2692, 11.4041],
  ["wine", "2023-12-30 23:04", -33.4489, -70.6693],
];

export const SAMPLE_ASSETS: SimulatedAsset[] = SAMPLE_ROWS.map(
  ([name, localTime, latitude = null, longitude = null], index) => ({
    id: `sample-${index + 1}`,
    uri: Asset.fromModule(SAMPLE_PHOTOS[name]).uri,
    creationTime: Date.parse(`${localTime.replace(" ", "T")}:00Z`),
    exifTime: `${localTime.replaceAll("-", ":")}:00`,
    location: { latitude, longitude },
  }),
);

const GENERATED_INTERVAL_MS = 2 * 60 * 60 * 1_000;

/** Repeats the samples, one every two hours back from the newest. */
export function generateAssets(count: number): SimulatedAsset[] {
  const newestTime = SAMPLE_ASSETS[0]?.creationTime ?? 0;
  return Array.from({ length: Math.ceil(count / SAMPLE_ASSETS.length) }, () => SAMPLE_ASSETS)
    .flat()
    .slice(0, count)
    .map((asset, index) => ({
      ...asset,
      id: `generated-${index + 1}`,
      creationTime: newestTime - index * GENERATED_INTERVAL_MS,
      exifTime: null,
    }));
}
