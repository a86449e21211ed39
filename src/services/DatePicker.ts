import type { ComponentType } from "react";

export type DatePickerComponent = ComponentType;
