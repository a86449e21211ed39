import type { DatePickerComponent } from "@/services/DatePicker";

export const DeviceDatePicker: DatePickerComponent = () => null;
