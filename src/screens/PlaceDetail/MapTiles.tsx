import { router } from "expo-router";
import Binoculars from "lucide-react-native/icons/binoculars";
import Move from "lucide-react-native/icons/move";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { FloatingPill } from "@/components/FloatingPill";
import { Pressable } from "@/components/Pressable";
import type { Place } from "@/db/records";
import { MapPreview } from "@/features/map/MapPreview";
import { STREET_IMAGE_ASPECT_RATIO, StreetImage } from "@/features/streetView/StreetImage";
import { usePanorama } from "@/features/streetView/usePanorama";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";

/** The mini map and the street-level view. Their pills are at the top, clear of Google's logos. */
export function MapTiles({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const pins = useMemo(() => [place], [place]);
  const lookup = usePanorama(place);

  return (
    <View style={styles.row}>
      <Pressable
        aria-label={translate("placeDetail.movePin")}
        onPress={() => router.navigate(`/place/${place.id}/move`)}
        style={styles.tile}
      >
        <MapPreview pins={pins} style={styles.map}>
          <FloatingPill icon={Move} label={translate("placeDetail.movePin")} style={styles.pill} />
        </MapPreview>
      </Pressable>
      <View style={styles.tile}>
        {lookup.panorama ? (
          <Pressable
            aria-label={translate("placeDetail.streetView.lookAround")}
            onPress={() => router.navigate(`/place/${place.id}/street-view`)}
          >
            <StreetImage lookup={lookup} />
            <FloatingPill
              icon={Binoculars}
              label={translate("placeDetail.streetView.lookAround")}
              style={styles.pill}
            />
          </Pressable>
        ) : (
          <StreetImage lookup={lookup} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: "row", gap: spacing.md, marginTop: spacing.xs },
  tile: { flex: 1 },
  map: {
    aspectRatio: STREET_IMAGE_ASPECT_RATIO,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  pill: { position: "absolute", top: 0, left: 0 },
}));
