import type { Coordinate } from "@/lib/coordinates";
import type { MapCamera } from "@/services/MapComponents";

import { fitCamera } from "./fitCamera";
import type { Size } from "./viewport";

const MAX_CLUSTER_ZOOM = 18;
/** Coordinates that a map this close still cannot tell apart lie within about two metres. */
const INDISTINGUISHABLE_ZOOM = 24;

/**
 * Returns a closer camera that shows the members of a cluster, or undefined when zooming in would
 * not separate them.
 */
export function findClusterCamera(
  members: readonly Coordinate[],
  currentZoom: number,
  size: Size,
): MapCamera | undefined {
  const camera = fitCamera(members, size, INDISTINGUISHABLE_ZOOM);
  if (!camera || camera.zoom === INDISTINGUISHABLE_ZOOM) return undefined;
  if (Math.round(currentZoom) >= MAX_CLUSTER_ZOOM) return undefined;
  // The grid changes only at whole zoom levels, so a smaller step would keep the same cluster.
  const zoom = Math.max(camera.zoom, Math.floor(currentZoom) + 1);
  return { center: camera.center, zoom: Math.min(zoom, MAX_CLUSTER_ZOOM) };
}
