import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import { useStore } from "zustand";

import { fitCamera } from "@/features/map/fitCamera";
import type { Size } from "@/features/map/viewport";
import { useIsMotionReduced } from "@/lib/useIsMotionReduced";
import type { MapCamera, MapHandle } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";
import { DURATIONS_MS } from "@/theme/tokens";

export interface MainCamera {
  mapRef: RefObject<MapHandle | null>;
  /** Where the camera last came to rest. */
  camera: MapCamera;
  isReady: boolean;
  markReady(): void;
  moveCamera(change: Partial<MapCamera>): void;
  saveCamera(camera: MapCamera): void;
}

/** Keeps the main map's camera in its store, and carries out the requests of other screens. */
export function useMainCamera(paddedSize: Size): MainCamera {
  const { stores } = useRuntime();
  const mapRef = useRef<MapHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useIsMotionReduced();
  const camera = useStore(stores.camera);
  const fitRequest = useStore(stores.map, (state) => state.fitRequest);

  const moveCamera = useCallback(
    (change: Partial<MapCamera>) => {
      if (isMotionReduced) mapRef.current?.setCamera(change);
      else mapRef.current?.animateCamera(change, { duration: DURATIONS_MS.slow });
    },
    [isMotionReduced],
  );

  function saveCamera(idleCamera: MapCamera): void {
    // A failed write only makes the next launch open at an earlier position.
    stores.camera.update(idleCamera).catch(() => undefined);
  }

  useEffect(() => {
    if (!isReady || !fitRequest) return;
    // The map is only now coming into view, so there is no position to animate from.
    const fittedCamera = fitCamera(fitRequest.coordinates, paddedSize, fitRequest.maxZoom);
    if (fittedCamera) mapRef.current?.setCamera(fittedCamera);
    stores.map.setState({ fitRequest: null });
  }, [isReady, fitRequest, paddedSize, stores]);

  return { mapRef, camera, isReady, markReady: () => setIsReady(true), moveCamera, saveCamera };
}
