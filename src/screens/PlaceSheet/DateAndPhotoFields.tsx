import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getPhotoSuggestions } from "@/features/photos/getPhotoSuggestions";
import { PhotoField } from "@/features/photos/PhotoField";
import { usePhoto } from "@/features/photos/usePhoto";
import { formatLongDate } from "@/lib/calendarDate";
import { isSameCoordinate } from "@/lib/coordinates";
import { translate } from "@/locales/translate";
import type { PlaceValues } from "@/state/draftSchema";
import { useRuntime } from "@/state/useRuntime";
import { SPACING } from "@/theme/tokens";

import { SuggestionChip } from "./SuggestionChip";
import { VisitDateField } from "./VisitDateField";

export type DateAndPhotoFieldsProps = {
  isNewPlace: boolean;
  onPhotoLoadingChange: (isLoading: boolean) => void;
};

const MIN_FIELD_WIDTH = 150;

/** The two fields side by side, and one-tap offers from the previous place and the picked photo. */
export function DateAndPhotoFields({
  isNewPlace,
  onPhotoLoadingChange,
}: DateAndPhotoFieldsProps): ReactElement {
  const { stores } = useRuntime();
  const { fontScale } = useWindowDimensions();
  const { field: visitedAt } = useController<PlaceValues, "visitedAt">({ name: "visitedAt" });
  const { field: coordinate } = useController<PlaceValues, "coordinate">({ name: "coordinate" });
  const { field: photo } = useController<PlaceValues, "photo">({ name: "photo" });
  const savedPhoto = usePhoto(photo.value?.id ?? null);
  const [previousDate] = useState(isNewPlace ? stores.draft.getState().previousVisitDate : null);

  const photoSuggestions = photo.value && !savedPhoto ? getPhotoSuggestions(photo.value) : null;
  const offeredDate = photoSuggestions?.visitDate ?? previousDate;
  const offeredDateKey = photoSuggestions?.visitDate ? "photoDate" : "previousDate";
  const offeredCoordinate = photoSuggestions?.coordinate;
  const fieldStyle = { flex: 1, minWidth: MIN_FIELD_WIDTH * fontScale };

  return (
    <View>
      <View style={styles.fields}>
        <VisitDateField value={visitedAt.value} onChange={visitedAt.onChange} style={fieldStyle} />
        <PhotoField
          value={photo.value}
          onChange={photo.onChange}
          onBusyChange={onPhotoLoadingChange}
          style={fieldStyle}
        />
      </View>
      <View style={styles.suggestions}>
        {offeredDate !== null && offeredDate !== visitedAt.value && (
          <SuggestionChip
            icon={CalendarClock}
            label={translate(`placeSheet.suggestions.${offeredDateKey}`, {
              date: formatLongDate(offeredDate),
            })}
            onPress={() => visitedAt.onChange(offeredDate)}
          />
        )}
        {offeredCoordinate && !isSameCoordinate(offeredCoordinate, coordinate.value) && (
          <SuggestionChip
            icon={MapPin}
            label={translate("placeSheet.suggestions.photoLocation")}
            onPress={() => coordinate.onChange(offeredCoordinate)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
