import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import type { Pin } from "@/db/records";
import type { PinGroup } from "@/features/map/clusterPins";
import { PlaceMarker } from "@/features/map/PlaceMarker";
import { usePlace } from "@/features/places/usePlace";

import { ClusterMarker } from "./ClusterMarker";

interface PinMarkersProps {
  groups: readonly PinGroup[];
  onClusterPress(cluster: PinGroup): void;
}

/** Reads its own title, so that a rename renders this marker and nothing else. */
const PinMarker = memo(function PinMarker({ pin }: { pin: Pin }) {
  return (
    <PlaceMarker
      coordinate={pin}
      listIds={pin.listIds}
      accessibilityLabel={usePlace(pin.id)?.title}
      onPress={() => router.navigate(`/place/${pin.id}`)}
    />
  );
});

export const PinMarkers = memo(function PinMarkers({
  groups,
  onClusterPress,
}: PinMarkersProps): ReactNode {
  return groups.map((group) => {
    const [firstPin] = group.pins;
    return firstPin && group.pins.length === 1 ? (
      <PinMarker key={firstPin.id} pin={firstPin} />
    ) : (
      <ClusterMarker key={group.key} cluster={group} onPress={() => onClusterPress(group)} />
    );
  });
});
