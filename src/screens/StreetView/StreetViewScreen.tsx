import { router, useLocalSearchParams } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState, type ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/components/useAnnouncement";
import { useSnackbar } from "@/components/useSnackbar";
import type { Place } from "@/db/records";
import { PlaceNotFound } from "@/features/places/PlaceNotFound";
import { usePlace } from "@/features/places/usePlace";
import { STREET_IMAGE_ASPECT_RATIO, StreetImage } from "@/features/streetView/StreetImage";
import { usePanorama } from "@/features/streetView/usePanorama";
import { formatDegrees } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import { RADII, SPACING } from "@/theme/tokens";

const DIRECTIONS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;
const TURN_DEGREES = 360 / DIRECTIONS.length;

export function StreetViewScreen(): ReactElement {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  return place ? <StreetViewSheet place={place} /> : <PlaceNotFound />;
}

function StreetViewSheet({ place }: { place: Place }): ReactElement {
  const snackbar = useSnackbar();
  const lookup = usePanorama(place);
  const [heading, setHeading] = useState(0);
  const direction = DIRECTIONS[heading / TURN_DEGREES] ?? "north";
  const directionLabel = translate(`placeDetail.streetView.facing.${direction}`);
  useAnnouncement(directionLabel);

  function turnView(degrees: number): void {
    setHeading((heading + degrees + 360) % 360);
  }

  function openGoogleMaps(): void {
    const viewpoint = `${formatDegrees(place.latitude)},${formatDegrees(place.longitude)}`;
    const url = `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${viewpoint}&heading=${heading}`;
    Linking.openURL(url).catch(() =>
      snackbar.show({ tone: "danger", title: translate("placeDetail.streetView.openFailed") }),
    );
  }

  return (
    <Sheet
      title={translate("placeDetail.streetView.title")}
      onRequestClose={router.back}
      footer={
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={translate("placeDetail.streetView.open")}
          onPress={openGoogleMaps}
        />
      }
    >
      <StreetImage lookup={lookup} heading={heading} style={styles.image} />
      <View style={styles.controls}>
        <IconButton
          icon={RotateCcw}
          label={translate("placeDetail.streetView.turnLeft")}
          isDisabled={!lookup.panorama}
          onPress={() => turnView(-TURN_DEGREES)}
        />
        <Text color="textSecondary" align="center" style={styles.direction}>
          {directionLabel}
        </Text>
        <IconButton
          icon={RotateCw}
          label={translate("placeDetail.streetView.turnRight")}
          isDisabled={!lookup.panorama}
          onPress={() => turnView(TURN_DEGREES)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: STREET_IMAGE_ASPECT_RATIO, borderRadius: RADII.card },
  controls: { flexDirection: "row", alignItems: "center", marginTop: SPACING.md },
  direction: { flex: 1 },
});
