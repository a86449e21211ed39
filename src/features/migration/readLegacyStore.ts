// The only module that knows the legacy format, which is an assumption: see docs/file-formats.md.
import { v5 as createUuidV5 } from "uuid";
import { z } from "zod";

import { toCalendarDate, type CalendarDate } from "@/lib/calendarDate";
import { isValidCoordinate, type Coordinate } from "@/lib/coordinates";
import { removeUnstorableCharacters } from "@/lib/text";
import type { KeyValueStorage } from "@/services/KeyValueStorage";

import { parseDegrees } from "../places/parseCoordinates";
import { visitDateSchema } from "../places/placeFieldSchemas";

export const LEGACY_STORAGE_KEY = "savedPlaces";

/** Changing it would give migrated records new ids, and so duplicate them. */
export const LEGACY_UUID_NAMESPACE = "3f0c5a52-8d0b-4c7e-9a54-6b1f2e7d9c41";

/** Absent text is empty. */
export interface LegacyEntry {
  placeId: string;
  photoId: string;
  /** Null makes the entry unusable. */
  coordinate: Coordinate | null;
  name: string;
  note: string;
  category: string;
  photoUri: string;
  date: CalendarDate | null;
  /** The stored date, for when it cannot be read as `date`. */
  dateText: string;
}

const textSchema = z
  .union([z.string(), z.number()])
  .catch("")
  .transform((value) => removeUnstorableCharacters(String(value)));

const fieldsSchema = z.object({
  name: textSchema,
  lat: textSchema,
  lng: textSchema,
  date: textSchema,
  note: textSchema,
  category: textSchema,
  photoUri: textSchema,
});

/** Resolves to null when there is no legacy store, and rejects when it is not a JSON array. */
export async function readLegacyStore(storage: KeyValueStorage): Promise<unknown[] | null> {
  const text = await storage.getItem(LEGACY_STORAGE_KEY);
  return text === null ? null : z.array(z.unknown()).parse(JSON.parse(text));
}

/** The parser must see the entries once each and in order, because it numbers identical ones. */
export function createLegacyEntryParser(): (storedEntry: unknown) => LegacyEntry {
  const occurrenceCounts = new Map<string, number>();

  return (storedEntry) => {
    const json = JSON.stringify(storedEntry);
    const occurrenceIndex = occurrenceCounts.get(json) ?? 0;
    occurrenceCounts.set(json, occurrenceIndex + 1);
    const placeId = createUuidV5(`place:${occurrenceIndex}:${json}`, LEGACY_UUID_NAMESPACE);

    const fields = fieldsSchema.safeParse(storedEntry).data ?? fieldsSchema.parse({});
    return {
      placeId,
      photoId: createUuidV5("photo", placeId),
      coordinate: parseCoordinate(fields.lat, fields.lng),
      name: fields.name.trim(),
      note: fields.note,
      category: fields.category.trim(),
      photoUri: fields.photoUri.trim(),
      date: parseDate(fields.date.trim()),
      dateText: fields.date.trim(),
    };
  };
}

function parseCoordinate(latitudeText: string, longitudeText: string): Coordinate | null {
  const latitude = parseAngle(latitudeText, "latitude");
  const longitude = parseAngle(longitudeText, "longitude");
  if (latitude === null || longitude === null) return null;
  return isValidCoordinate({ latitude, longitude }) ? { latitude, longitude } : null;
}

/** `parseDegrees` reads what people type, which excludes the exponent of a number near zero. */
function parseAngle(text: string, axis: keyof Coordinate): number | null {
  return /^-?[\d.]+e-\d+$/i.test(text) ? Number(text) : parseDegrees(text, axis);
}

/** An instant falls on its day in the device's time zone. Other ISO text names its own day. */
function parseDate(text: string): CalendarDate | null {
  // A shorter number is more likely seconds or a compact date than a visit in early 1970.
  const isEpochMilliseconds = /^-?\d{11,14}(\.\d+)?$/.test(text);
  const instant = isEpochMilliseconds ? Number(text) : text.endsWith("Z") ? Date.parse(text) : NaN;
  const date = Number.isNaN(instant) ? text.slice(0, 10) : toCalendarDate(instant);
  return visitDateSchema.safeParse(date).data ?? null;
}
