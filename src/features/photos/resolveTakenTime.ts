import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";

import { toTimestamp } from "@/db/timestamps";
import type { CalendarDate } from "@/lib/calendarDate";
import type { Coordinate } from "@/lib/coordinates";

export interface TakenTime {
  takenAt: string;
  /** The day at the place where the photo was taken. */
  localDate: CalendarDate;
}

interface TakenTimeSources {
  exifTime: string | null;
  creationTime: number | null;
  location: Coordinate | null;
}

const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;
const DEGREES_PER_HOUR = 15;
const MIN_TAKEN_TIME = Date.UTC(1800, 0);
const MAX_TAKEN_TIME = Date.UTC(3000, 0);
const localTimeSchema = z.iso.datetime({ local: true });

/**
 * EXIF holds the camera's local time, and the library holds an instant without a time zone.
 * When they differ by more than any UTC offset, the user has corrected the date in the library.
 */
export function resolveTakenTime(sources: TakenTimeSources): TakenTime | null {
  const { exifTime, location } = sources;
  const creationTime = discardImplausibleTime(sources.creationTime);
  const localTime = discardImplausibleTime(parseExifTime(exifTime));
  const estimatedOffset = estimateUtcOffset(location);

  if (creationTime === null) {
    return localTime === null ? null : buildTakenTime(localTime - estimatedOffset, localTime);
  }
  const isExifCurrent =
    localTime !== null && Math.abs(localTime - creationTime) <= MAX_UTC_OFFSET_MS;
  return buildTakenTime(creationTime, isExifCurrent ? localTime : creationTime + estimatedOffset);
}

/** Returns the local time as if it were UTC, which keeps the device's time zone out of it. */
function parseExifTime(exifTime: string | null): number | null {
  const isoTime = exifTime?.slice(0, 19).replace(/^(\d{4}):(\d{2}):(\d{2}) /, "$1-$2-$3T");
  return localTimeSchema.safeParse(isoTime).success ? Date.parse(`${isoTime}Z`) : null;
}

/** A zeroed EXIF date or a time in microseconds would give a year that RFC 3339 cannot express. */
function discardImplausibleTime(time: number | null): number | null {
  return time !== null && time >= MIN_TAKEN_TIME && time < MAX_TAKEN_TIME ? time : null;
}

function estimateUtcOffset(location: Coordinate | null): number {
  return Math.round((location?.longitude ?? 0) / DEGREES_PER_HOUR) * millisecondsInHour;
}

function buildTakenTime(instant: number, localTime: number): TakenTime {
  return { takenAt: toTimestamp(instant), localDate: toTimestamp(localTime).slice(0, 10) };
}
