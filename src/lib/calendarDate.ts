import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A day without a time zone, as `YYYY-MM-DD`. It never passes through UTC. */
export type CalendarDate = string;

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

/** Returns local noon of `date`: a daylight-saving change can skip midnight but not noon. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

/** Formats `date` as "14 September 2026". */
export function formatLongDate(date: CalendarDate): string {
  return format(toLocalNoon(date), "d MMMM yyyy");
}
