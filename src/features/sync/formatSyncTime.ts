import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

import { translate } from "@/locales/translate";

export function formatSyncTime(timestamp: string | null, now: number): string {
  if (timestamp === null) return translate("sync.time.never");
  const syncTime = Date.parse(timestamp);
  const minutes = differenceInMinutes(now, syncTime);
  if (minutes < 1) return translate("sync.time.justNow");
  if (minutes < 60) return translate("sync.time.minutes", { minutes });

  const dayCount = differenceInCalendarDays(now, syncTime);
  if (dayCount > 1) return format(syncTime, "d MMM yyyy");
  const time = format(syncTime, "HH:mm");
  return translate(dayCount === 0 ? "sync.time.today" : "sync.time.yesterday", { time });
}
