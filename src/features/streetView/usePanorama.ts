import { useEffect, useState } from "react";

import type { Coordinate } from "@/lib/coordinates";
import type { StreetPanorama } from "@/services/StreetView";
import { useIsOnline } from "@/state/useIsOnline";
import { useRuntime } from "@/state/useRuntime";

export interface PanoramaLookup {
  isLoading: boolean;
  /** Null while loading, and when there is none, no network or any failure. */
  panorama: StreetPanorama | null;
  handleImageError(): void;
}

export function usePanorama({ latitude, longitude }: Coordinate): PanoramaLookup {
  const { streetView } = useRuntime().services;
  const isOnline = useIsOnline();
  const key = `${latitude},${longitude}`;
  const [result, setResult] = useState<{ key: string; panorama: StreetPanorama | null }>();

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    void streetView
      .findPanorama({ latitude, longitude })
      .catch(() => null)
      .then((panorama) => isCurrent && setResult({ key, panorama }));
    return () => {
      isCurrent = false;
    };
  }, [streetView, isOnline, key, latitude, longitude]);

  const hasResult = result?.key === key;
  return {
    isLoading: isOnline && !hasResult,
    panorama: isOnline && hasResult ? result.panorama : null,
    handleImageError: () => setResult({ key, panorama: null }),
  };
}
