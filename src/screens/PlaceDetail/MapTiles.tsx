import { router, type Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Binoculars from "lucide-react-native/icons/binoculars";
import Move from "lucide-react-native/icons/move";
import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import type { Place } from "@/db/records";
import { MapPreview } from "@/features/map/MapPreview";
import { STREET_IMAGE_ASPECT_RATIO, StreetImage } from "@/features/streetView/StreetImage";
import { usePanorama } from "@/features/streetView/usePanorama";
import { translate } from "@/locales/translate";
import { createStyles } from "@/theme/createStyles";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

/** The mini map and the street-level view. */
export function MapTiles({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const pins = useMemo(() => [place], [place]);
  const lookup = usePanorama(place);

  return (
    <View style={styles.row}>
      <LinkTile
        icon={Move}
        label={translate("placeDetail.movePin")}
        href={`/place/${place.id}/move`}
      >
        <MapPreview pins={pins} style={styles.picture} />
      </LinkTile>
      {lookup.panorama ? (
        <LinkTile
          icon={Binoculars}
          label={translate("placeDetail.streetView.lookAround")}
          href={`/place/${place.id}/street-view`}
        >
          <StreetImage lookup={lookup} style={styles.picture} />
        </LinkTile>
      ) : (
        <StreetImage lookup={lookup} style={styles.tile} />
      )}
    </View>
  );
}

interface LinkTileProps extends PropsWithChildren {
  icon: LucideIcon;
  label: string;
  href: Href;
}

/** The label is below the picture, where it covers neither the pin nor Google's attribution. */
function LinkTile({ icon: Icon, label, href, children }: LinkTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Pressable
      aria-label={label}
      onPress={() => router.navigate(href)}
      style={[styles.tile, styles.link]}
    >
      {children}
      <View style={styles.caption}>
        <Icon size={15} color={colors.accent} />
        <Text
          variant="label"
          color="accent"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: "row", gap: spacing.md, marginTop: spacing.xs },
  tile: {
    flex: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  link: { backgroundColor: colors.surface },
  picture: { aspectRatio: STREET_IMAGE_ASPECT_RATIO },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flexShrink: 1 },
}));
