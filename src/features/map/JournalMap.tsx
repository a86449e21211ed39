import type { ReactElement } from "react";

import type { MapComponentProps } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";

import { useMapStyle } from "./useMapStyle";
import type { MapCamera } from "./viewport";

type JournalMapProps = Omit<
  MapComponentProps,
  "customMapStyle" | "initialCamera" | "mapType" | "userInterfaceStyle"
> & { initialCamera: MapCamera };

/** A map in the user's chosen style and theme. */
export function JournalMap({ initialCamera, ...props }: JournalMapProps): ReactElement {
  const { MapView } = useRuntime().services.map;
  const { customMapStyle, isDark, mapType } = useMapStyle();
  const { latitude, longitude } = initialCamera.center;

  return (
    <MapView
      {...props}
      initialCamera={{
        center: { latitude, longitude },
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      customMapStyle={customMapStyle}
      mapType={mapType}
      userInterfaceStyle={isDark ? "dark" : "light"}
    />
  );
}
