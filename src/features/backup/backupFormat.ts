import { z } from "zod";

import { BUILT_IN_LISTS } from "@/db/builtInLists";
import { MAX_LIST_NAME_LENGTH, MAX_TITLE_LENGTH, type List, type Place } from "@/db/records";
import { placesTable } from "@/db/schema";
import { toTimestamp } from "@/db/timestamps";
import { countCodePoints, removeUnstorableCharacters } from "@/lib/text";

import {
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  visitDateSchema,
} from "../places/placeFieldSchemas";
import { BackupError } from "./BackupError";

export const BACKUP_FORMAT_NAME = "roamink-backup";
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;
export const MAX_RECORD_LENGTH = 3_000_000;
export const MAX_RECORD_COUNTS = { lists: 10_000, places: 100_000, photos: 100_000 };

export type RecordCounts = typeof MAX_RECORD_COUNTS;
type RecordKind = keyof RecordCounts;

export const RECORD_KINDS: readonly RecordKind[] = ["lists", "places", "photos"];

// The server's limits on the fields that the user does not type. It refuses a record beyond them.
const MAX_ADDRESS_LENGTH = 500;
const MAX_CITY_LENGTH = 200;
const MAX_LIST_ID_COUNT = 1_000;

// A photo's id becomes part of a file path.
const idSchema = z.guid().toLowerCase();

/** Accepts any RFC 3339 spelling, because some JSON tools rewrite timestamps. */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(" ", "T"))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => toTimestamp(Date.parse(text)));

/** Unlike the forms' schemas it does not trim, because the journal holds whatever the server accepts. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .refine((text) => countCodePoints(text) <= maxLength);
}

const countSchema = z.int().nonnegative();
export const countsSchema: z.ZodType<RecordCounts> = z.object({
  lists: countSchema,
  places: countSchema,
  photos: countSchema,
});

export const backupListSchema: z.ZodType<List> = z
  .object({
    id: idSchema,
    name: createTextSchema(MAX_LIST_NAME_LENGTH).min(1),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    sortOrder: z.int32(),
    updatedAt: timestampSchema,
    deletedAt: z.null(),
  })
  .transform((list) => ({ ...list, builtIn: BUILT_IN_LISTS.some(({ id }) => id === list.id) }));

export const backupPlaceSchema: z.ZodType<Place> = z.object({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  address: createTextSchema(MAX_ADDRESS_LENGTH).nullable(),
  city: createTextSchema(MAX_CITY_LENGTH).nullable(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  notes: notesSchema,
  visitedAt: visitDateSchema,
  listIds: z.array(idSchema).max(MAX_LIST_ID_COUNT),
  photoId: idSchema.nullable(),
  source: z.enum(placesTable.source.enumValues),
  geocodeState: z.enum(placesTable.geocodeState.enumValues),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
});

export const backupPhotoSchema = z.object({
  id: idSchema,
  takenAt: timestampSchema.nullable(),
  latitude: latitudeSchema.nullable(),
  longitude: longitudeSchema.nullable(),
  thumbnail: z.base64().min(1).nullable(),
});

export type BackupPhoto = z.infer<typeof backupPhotoSchema>;

/** The writer applies the limits too, so it never makes a file that a restore refuses. */
export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit)
    throw new BackupError("tooLarge", `${name} is ${value}; the limit is ${limit}`);
}

export function assertCountsWithinLimits(counts: RecordCounts): void {
  for (const kind of RECORD_KINDS) {
    assertWithinLimit(`counts.${kind}`, counts[kind], MAX_RECORD_COUNTS[kind]);
  }
}
