import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/db/records";
import { translate } from "@/locales/translate";

import type { LegacyEntry } from "./readLegacyStore";

export interface ConvertedText {
  title: string;
  notes: string;
  /** True when the end of the notes did not fit. */
  isShortened: boolean;
}

/** The rest of an overlong name, and a date that could not be read, move to the notes. */
export function convertLegacyText({ name, note, date, dateText }: LegacyEntry): ConvertedText {
  const [title, nameRest] = splitAtCodePoint(name, MAX_TITLE_LENGTH);
  const dateLine = date === null && dateText && translate("migration.savedDate", { dateText });
  const fullNotes = [nameRest.trim(), dateLine, note].filter(Boolean).join("\n\n");
  const [notes, notesRest] = splitAtCodePoint(fullNotes, MAX_NOTES_LENGTH);
  return {
    title: title.trim() || translate("common.untitledPlace"),
    notes,
    isShortened: notesRest !== "",
  };
}

export function splitAtCodePoint(text: string, index: number): [head: string, rest: string] {
  if (text.length <= index) return [text, ""];
  const codePoints = Array.from(text);
  return [codePoints.slice(0, index).join(""), codePoints.slice(index).join("")];
}
