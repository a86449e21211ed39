import type { DatePickerComponent } from "@/services/DatePicker";

export const FakeDatePicker: DatePickerComponent = () => null;
