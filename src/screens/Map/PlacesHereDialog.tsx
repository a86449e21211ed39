import { router, useIsFocused } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { Overlay } from "@/components/Overlay";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import type { Pin } from "@/db/records";
import { useListAppearance } from "@/features/lists/useListAppearance";
import { usePlace } from "@/features/places/usePlace";
import { formatLongDate } from "@/lib/calendarDate";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";
import { createStyles } from "@/theme/createStyles";

interface PlacesHereDialogProps {
  pins: readonly Pin[];
  onClose(): void;
}

function PinRow({ pin }: { pin: Pin }): ReactNode {
  const styles = useStyles();
  const place = usePlace(pin.id);
  const { color, icon } = useListAppearance(place?.listIds ?? []);
  if (!place) return null;

  return (
    <Row
      title={place.title}
      subtitle={formatLongDate(place.visitedAt)}
      emphasis="strong"
      numberOfLines={1}
      leading={<IconTile isSoft icon={icon} color={color} size={44} />}
      hasChevron
      onPress={() => router.navigate(`/place/${place.id}`)}
      style={styles.row}
    />
  );
}

/** Lists places that share a spot. It returns after a visit to one, so the next is a tap away. */
export function PlacesHereDialog({ pins, onClose }: PlacesHereDialogProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const livePins = useStore(useRuntime().stores.pins).pins;
  const listedPins = pins.filter(({ id }) => livePins.has(id));
  if (!isFocused || listedPins.length === 0) return null;

  const title = translate("map.placesHere", { count: listedPins.length });
  return (
    <Overlay label={title} placement="flex-end" onDismiss={onClose}>
      <View style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" variant="headline" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={translate("common.close")} onPress={onClose} />
        </View>
        <FlatList
          testID="places-here"
          data={listedPins}
          renderItem={({ item }) => <PinRow pin={item} />}
          contentContainerStyle={styles.rows}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "60%",
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  rows: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
