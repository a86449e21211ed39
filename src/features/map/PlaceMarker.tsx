import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useListAppearance } from "@/features/lists/useListAppearance";
import type { MarkerComponentProps } from "@/services/MapComponents";
import { MIN_TOUCH_SIZE } from "@/theme/tokens";

import { PIN_ANCHOR, PIN_HEIGHT, PinShape } from "./PinShape";
import { SnapshotMarker } from "./SnapshotMarker";

type PlaceMarkerProps = Omit<MarkerComponentProps, "anchor" | "children" | "tracksViewChanges"> & {
  listIds: readonly string[];
};

/** A pin with the colour and icon of the first of `listIds`. */
export function PlaceMarker({ listIds, ...props }: PlaceMarkerProps): ReactElement {
  const appearance = useListAppearance(listIds);

  return (
    <SnapshotMarker testID="place-marker" {...props} anchor={PIN_ANCHOR} contentKey={appearance}>
      <View collapsable={false} style={styles.target}>
        <PinShape {...appearance} />
      </View>
    </SnapshotMarker>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: PIN_HEIGHT, alignItems: "center" },
});
