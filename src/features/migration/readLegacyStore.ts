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
const LEGACY_UUID_NAMESPACE = "3f0c5a52-8d0b-4c7e-9a54-6b1f2e7d9c41";

/** Absent text is empty. */
export interface LegacyEntry {
  placeId: string;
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

/** Resolves to [] when there is no legacy store, and rejects when it is not a JSON array. */
export async function readLegacyStore(storage: KeyValueStorage): Promise<unknown[]> {
  const text = await storage.getItem(LEGACY_STORAGE_KEY);
  return text === null ? [] : z.array(z.unknown()).parse(JSON.parse(text));
}

/** The parser must see the entries once each and in order, because it numbers identical ones. */
export function createLegacyEntryParser(): (storedEntry: unknown) => LegacyEntry {
  const encoder = new TextEncoder();
  const occurrenceCounts = new Map<string, number>();

  return (storedEntry) => {
    const json = JSON.stringify(storedEntry);
    const occurrenceIndex = occurrenceCounts.get(json) ?? 0;
    occurrenceCounts.set(json, occurrenceIndex + 1);
    // `uuid` would encode a string in JavaScript, a byte at a time.
    const nameBytes = encoder.encode(`place:${occurrenceIndex}:${json}`);
    const placeId = createUuidV5(nameBytes, LEGACY_UUID_NAMESPACE);

    const dateText = readText(storedEntry, "date").trim();
    return {
      placeId,
      coordinate: parseCoordinate(readText(storedEntry, "lat"), readText(storedEntry, "lng")),
      name: readText(storedEntry, "name").trim(),
      note: readText(storedEntry, "note"),
      category: readText(storedEntry, "category").trim(),
      photoUri: readText(storedEntry, "photoUri").trim(),
      date: parseDate(dateText),
      dateText,
    };
  };
}

export function deriveLegacyPhotoId(placeId: string): string {
  return createUuidV5("photo", placeId);
}

export function deriveLegacyListId(normalizedName: string): string {
  return createUuidV5(`list:${normalizedName}`, LEGACY_UUID_NAMESPACE);
}

/** Returns "" unless the field is a string or a number. `storedEntry` can be any JSON value. */
function readText(storedEntry: unknown, field: string): string {
  const value: unknown = Object(storedEntry)[field];
  const isText = typeof value === "string" || typeof value === "number";
  return isText ? removeUnstorableCharacters(String(value)) : "";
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
