import type { ReactElement } from "react";

import { useListAppearance } from "@/features/lists/useListAppearance";
import type { MarkerComponentProps } from "@/services/MapComponents";

import { PIN_ANCHOR } from "./pinDimensions";
import { PinShape } from "./PinShape";
import { SnapshotMarker } from "./SnapshotMarker";

type PlaceMarkerProps = Omit<MarkerComponentProps, "anchor" | "children" | "tracksViewChanges"> & {
  listIds: readonly string[];
};

/** A pin with the colour and icon of the first of `listIds`. */
export function PlaceMarker({ listIds, ...props }: PlaceMarkerProps): ReactElement {
  const appearance = useListAppearance(listIds);

  return (
    <SnapshotMarker
      testID="place-marker"
      {...props}
      anchor={PIN_ANCHOR}
      contentKey={`${appearance.color} ${appearance.icon.displayName}`}
    >
      <PinShape {...appearance} />
    </SnapshotMarker>
  );
}
