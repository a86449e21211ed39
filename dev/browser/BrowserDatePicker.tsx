import type { DatePickerComponent } from "@/services/DatePicker";

export const BrowserDatePicker: DatePickerComponent = () => null;
