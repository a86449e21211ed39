import { format } from "date-fns/format";

import { toLocalNoon, type CalendarDate } from "@/lib/calendarDate";
import { translate } from "@/locales/translate";

export function getVisitYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

/** Returns "Today", "14 Sep" for a date in `impliedYear`, or "Sep 2025". */
export function formatVisitDate(
  date: CalendarDate,
  today: CalendarDate,
  impliedYear = getVisitYear(today),
): string {
  if (date === today) return translate("common.today");
  return format(toLocalNoon(date), getVisitYear(date) === impliedYear ? "d MMM" : "MMM yyyy");
}
