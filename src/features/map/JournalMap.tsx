import type { ReactElement } from "react";

import type { MapComponentProps } from "@/services/MapComponents";
import { useRuntime } from "@/state/useRuntime";

import { useMapStyle } from "./useMapStyle";

type JournalMapProps = Omit<MapComponentProps, "customMapStyle" | "mapType" | "userInterfaceStyle">;

/** A map in the user's chosen style and theme. */
export function JournalMap({ initialCamera, ...props }: JournalMapProps): ReactElement {
  const { MapView } = useRuntime().services.map;
  const { customMapStyle, isDark, mapType } = useMapStyle();
  // A caller may pass a whole place as the centre, and only its position belongs in a native prop.
  const { latitude, longitude } = initialCamera.center;

  return (
    <MapView
      {...props}
      initialCamera={{ center: { latitude, longitude }, zoom: initialCamera.zoom }}
      customMapStyle={customMapStyle}
      mapType={mapType}
      userInterfaceStyle={isDark ? "dark" : "light"}
    />
  );
}
