import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TagChip } from "@/components/Chip";
import { Text } from "@/components/Text";
import type { Place } from "@/db/records";
import { formatLongDate } from "@/lib/calendarDate";
import { getCountryFlag, getCountryName } from "@/lib/countries";
import { useLists } from "@/state/useLists";
import { SPACING } from "@/theme/tokens";

export function PlaceSummary({ place }: { place: Place }): ReactElement {
  const { listsById } = useLists();
  const lists = place.listIds.flatMap((id) => listsById.get(id) ?? []);
  const { city, countryCode } = place;
  const locality = [city, countryCode && getCountryName(countryCode)].filter(Boolean).join(", ");

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title" selectable>
          {place.title}
        </Text>
        <View style={styles.row}>
          {!!countryCode && <Text aria-hidden>{getCountryFlag(countryCode)}</Text>}
          <Text color="textMuted" style={styles.subtitle}>
            {[locality, formatLongDate(place.visitedAt)].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      {lists.length > 0 && (
        <View style={[styles.row, styles.tags]}>
          {lists.map(({ id, name, color }) => (
            <TagChip key={id} label={name} color={color} />
          ))}
        </View>
      )}
      {!!place.notes && (
        <Text color="textSecondary" selectable>
          {place.notes}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.sm },
  subtitle: { flex: 1 },
  tags: { flexWrap: "wrap" },
});
