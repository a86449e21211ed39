import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import type { PinGroup } from "@/features/map/clusterPins";
import { SnapshotMarker } from "@/features/map/SnapshotMarker";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { useTheme } from "@/theme/useTheme";

interface ClusterMarkerProps {
  cluster: PinGroup;
  onPress(): void;
}

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function formatCount(count: number): string {
  if (count < 1000) return String(count);
  const thousands = count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000);
  return translate("map.thousands", { count: thousands });
}

function getDiameter(count: number): number {
  if (count < 10) return 32;
  return count < 100 ? 38 : 44;
}

export function ClusterMarker({ cluster, onPress }: ClusterMarkerProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const count = cluster.pins.length;
  const diameter = getDiameter(count);

  return (
    <SnapshotMarker
      testID="cluster-marker"
      accessibilityLabel={translate("map.placesHere", { count })}
      coordinate={cluster.coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      contentKey={`${formatCount(count)} ${accent}`}
      onPress={onPress}
    >
      <View style={[styles.circle, { width: diameter, height: diameter }]}>
        <Text variant="label" weight="bold" color="onAccent" isTabular allowFontScaling={false}>
          {formatCount(count)}
        </Text>
      </View>
    </SnapshotMarker>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.onSwatch,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
