import { format } from "date-fns/format";
import Calendar from "lucide-react-native/icons/calendar";
import { useState, type ReactElement } from "react";
import { Keyboard, Platform, type StyleProp, type ViewStyle } from "react-native";

import { FieldButton } from "@/components/FieldButton";
import { FormDialog } from "@/features/places/FormDialog";
import { toCalendarDate, toLocalNoon, type CalendarDate } from "@/lib/calendarDate";
import { translate } from "@/locales/translate";
import { useRuntime } from "@/state/useRuntime";

type VisitDateFieldProps = {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  style: StyleProp<ViewStyle>;
};

export function VisitDateField({ value, onChange, style }: VisitDateFieldProps): ReactElement {
  const { clock, DatePicker } = useRuntime().services;
  // The date shown in the open picker, or null while it is closed.
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);
  const label = translate("placeSheet.fields.visitDate");
  const isToday = value === toCalendarDate(clock.now());

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(value);
  }

  function closePicker(): void {
    setPickerDate(null);
  }

  function confirmDate(date: CalendarDate): void {
    closePicker();
    onChange(date);
  }

  return (
    <>
      <FieldButton
        icon={Calendar}
        label={label}
        value={isToday ? translate("common.today") : format(toLocalNoon(value), "d MMM yyyy")}
        onPress={openPicker}
        style={style}
      />
      {pickerDate !== null &&
        (Platform.OS === "android" ? (
          <DatePicker value={pickerDate} onChange={confirmDate} onDismiss={closePicker} />
        ) : (
          <FormDialog
            title={label}
            onConfirm={() => confirmDate(pickerDate)}
            onCancel={closePicker}
          >
            <DatePicker value={pickerDate} onChange={setPickerDate} onDismiss={closePicker} />
          </FormDialog>
        ))}
    </>
  );
}
