import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { toCalendarDate, toLocalNoon } from "@/lib/calendarDate";
import type { DatePickerProps } from "@/services/DatePicker";
import { SPACING } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <IosCalendar {...props} />;
}

function IosCalendar({ value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <View style={styles.frame}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(value)}
        onValueChange={(_event, date) => onChange(toCalendarDate(date))}
        accentColor={colors.accent}
        themeVariant={isDark ? "dark" : "light"}
        style={styles.calendar}
      />
    </View>
  );
}

/** The library's component resets the dialog on every render, so this uses its imperative API. */
function AndroidDialog({ value, onChange, onDismiss }: DatePickerProps): null {
  const { accent } = useTheme().colors;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: toLocalNoon(value),
      positiveButton: { textColor: accent },
      negativeButton: { textColor: accent },
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

const styles = StyleSheet.create({
  // The calendar has its own margins, and needs the dialog's whole width on a narrow phone.
  frame: { marginHorizontal: -SPACING.lg, alignItems: "center" },
  calendar: { maxWidth: "100%" },
});
