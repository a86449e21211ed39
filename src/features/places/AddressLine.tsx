import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Sailboat from "lucide-react-native/icons/sailboat";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import type { AddressLookup } from "@/features/geocoding/useAddressLookup";
import { formatDegrees, type Coordinate } from "@/lib/coordinates";
import { getCountryFlag } from "@/lib/countries";
import { translate } from "@/locales/translate";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

import { CoordinatesDialog } from "./CoordinatesDialog";

type AddressLineProps = {
  coordinate: Coordinate;
  lookup: AddressLookup;
  onCoordinateChange: (coordinate: Coordinate) => void;
};

const STATUS_ICONS = { offline: CloudOff, unavailable: Clock, resolved: Sailboat };

/** The address of the pin, and its coordinates as a button that lets the user type them. */
export function AddressLine({
  coordinate,
  lookup,
  onCoordinateChange,
}: AddressLineProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const coordinates = `${formatDegrees(coordinate.latitude)}, ${formatDegrees(coordinate.longitude)}`;
  const isResolved = lookup.status === "resolved";

  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.symbol}>
        <AddressSymbol lookup={lookup} />
      </View>
      <Text
        variant="caption"
        weight={isResolved ? "medium" : "regular"}
        color={isResolved ? "text" : "textMuted"}
        style={styles.address}
      >
        {isResolved
          ? (lookup.result.address ?? translate("placeSheet.address.openSea"))
          : translate(`placeSheet.address.${lookup.status}`)}
      </Text>
      <Pressable
        aria-label={translate("placeSheet.coordinates.edit", { coordinates })}
        onPress={() => setIsEditing(true)}
        style={styles.coordinates}
      >
        <Text
          variant="caption"
          color="accent"
          align="right"
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {coordinates}
        </Text>
      </Pressable>
      {isEditing && (
        <CoordinatesDialog
          coordinate={coordinate}
          onConfirm={(typedCoordinate) => {
            setIsEditing(false);
            onCoordinateChange(typedCoordinate);
          }}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

function AddressSymbol({ lookup }: Pick<AddressLineProps, "lookup">): ReactElement {
  const { textMuted } = useTheme().colors;
  if (lookup.status === "loading") {
    return <ActivityIndicator color={textMuted} style={styles.spinner} />;
  }
  if (lookup.status === "resolved" && lookup.result.countryCode) {
    return <Text allowFontScaling={false}>{getCountryFlag(lookup.result.countryCode)}</Text>;
  }
  const Icon = STATUS_ICONS[lookup.status];
  return <Icon size={16} color={textMuted} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  symbol: { minWidth: 20, alignItems: "center" },
  spinner: { transform: [{ scale: 0.75 }] },
  address: { flex: 1, paddingVertical: SPACING.xs },
  coordinates: { minHeight: MIN_TOUCH_SIZE, maxWidth: "44%", justifyContent: "center" },
});
