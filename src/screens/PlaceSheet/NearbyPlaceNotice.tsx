import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { findNearbyPin } from "@/features/places/findNearbyPin";
import { usePlace } from "@/features/places/usePlace";
import type { Coordinate } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";

type NearbyPlaceNoticeProps = { coordinate: Coordinate; editedPlaceId: string | null };

export function NearbyPlaceNotice({
  coordinate: { latitude, longitude },
  editedPlaceId,
}: NearbyPlaceNoticeProps): ReactElement | null {
  const { stores } = useRuntime();
  // Read once per position, so that saving does not announce the new place as its own neighbour.
  const nearbyPin = useMemo(
    () =>
      findNearbyPin(stores.pins.getState().pins.values(), { latitude, longitude }, editedPlaceId),
    [stores, latitude, longitude, editedPlaceId],
  );
  const place = usePlace(nearbyPin?.id ?? "");
  if (!nearbyPin || !place) return null;

  const distance = Math.round(nearbyPin.distanceMeters);
  const message = translate(distance === 0 ? "placeSheet.map.sameSpot" : "placeSheet.map.nearby", {
    title: place.title,
    distance,
  });
  return <Banner icon={MapPin} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md } });
