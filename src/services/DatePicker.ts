import type { ComponentType } from "react";

import type { CalendarDate } from "@/lib/calendarDate";

export interface DatePickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Called when Android's dialog closes without a date. */
  onDismiss: () => void;
}

/** An inline calendar, except on Android, where it shows the system's dialog while mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
