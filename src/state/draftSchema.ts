import { z } from "zod";

import type { PhotoRef } from "@/db/records";

const photoSchema: z.ZodType<PhotoRef, PhotoRef> = z.object({
  id: z.string(),
  libraryAssetId: z.string().nullable(),
  thumbnailPath: z.string(),
  copiedPath: z.string().nullable(),
  takenAt: z.string().nullable(),
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  thumbnailState: z.enum(["pendingUpload", "pendingDownload", "synced"]),
});

/** Only the types: a draft may hold values that the form would refuse. */
export const placeValuesSchema = z.object({
  title: z.string(),
  coordinate: z.object({ latitude: z.number(), longitude: z.number() }),
  listIds: z.array(z.string()),
  visitedAt: z.iso.date(),
  notes: z.string(),
  /** A newly picked photo has its files, but no database record until the place is saved. */
  photo: photoSchema.nullable(),
});

const placeDraftSchema = z.object({
  /** The place being edited, or null for a new one. */
  placeId: z.string().nullable(),
  initialValues: placeValuesSchema,
  values: placeValuesSchema,
});

export const draftSchema = z.object({
  /** The open place sheet's values, which survive the app being killed. */
  draft: placeDraftSchema.nullable().catch(null),
  /** The visit date of the last new place, when that was not the day it was saved. */
  previousVisitDate: z.iso.date().nullable().catch(null),
});

export type PlaceValues = z.infer<typeof placeValuesSchema>;
export type PlaceDraft = z.infer<typeof placeDraftSchema>;
export type DraftState = z.infer<typeof draftSchema>;
