import { View } from "react-native";

import type { DatePickerProps } from "@/services/DatePicker";

/** Exposes its props; a test picks a date with `fireEvent(picker, "change", "2025-12-03")`. */
export function FakeDatePicker(props: DatePickerProps) {
  const hostProps: object = props;
  return <View testID="date-picker" {...hostProps} />;
}
