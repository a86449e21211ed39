import type { PhotoRef } from "@/db/records";
import type { CalendarDate } from "@/lib/calendarDate";
import type { Coordinate } from "@/lib/coordinates";

import { resolveTakenTime } from "./resolveTakenTime";

interface PhotoSuggestions {
  visitDate: CalendarDate | null;
  coordinate: Coordinate | null;
}

/** Returns the date and location of a photo from `pickPhoto`, which the place sheet offers. */
export function getPhotoSuggestions({ takenAt, latitude, longitude }: PhotoRef): PhotoSuggestions {
  const coordinate = latitude === null || longitude === null ? null : { latitude, longitude };
  const creationTime = takenAt === null ? null : Date.parse(takenAt);
  const takenTime = resolveTakenTime({ exifTime: null, creationTime, location: coordinate });
  return { visitDate: takenTime?.localDate ?? null, coordinate };
}
