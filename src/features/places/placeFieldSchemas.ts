import { z } from "zod";

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/db/records";
import { MAX_LATITUDE, MAX_LONGITUDE } from "@/lib/coordinates";
import { countCodePoints, removeUnstorableCharacters } from "@/lib/text";
import { translate } from "@/locales/translate";

export const titleSchema = z
  .string()
  .overwrite(removeUnstorableCharacters)
  .trim()
  .min(1, translate("placeSheet.errors.titleRequired"))
  .refine(
    (title) => countCodePoints(title) <= MAX_TITLE_LENGTH,
    translate("placeSheet.errors.titleTooLong", { limit: MAX_TITLE_LENGTH }),
  );

export const notesSchema = z
  .string()
  .overwrite(removeUnstorableCharacters)
  .refine(
    (notes) => countCodePoints(notes) <= MAX_NOTES_LENGTH,
    translate("placeSheet.errors.notesTooLong", { limit: MAX_NOTES_LENGTH }),
  );

export const latitudeSchema = z
  .number(translate("placeSheet.errors.latitude"))
  .min(-MAX_LATITUDE)
  .max(MAX_LATITUDE);

export const longitudeSchema = z
  .number(translate("placeSheet.errors.longitude"))
  .min(-MAX_LONGITUDE)
  .max(MAX_LONGITUDE);

export const coordinateSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });

/** An existing calendar day as `YYYY-MM-DD`. */
export const visitDateSchema = z.iso.date();
