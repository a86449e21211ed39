import { z } from "zod";

import { documents } from "@/locales/en/documents";
import { translate } from "@/locales/translate";

import { listNameSchema } from "../lists/listFormSchema";
import { titleSchema } from "../places/placeFieldSchemas";
import type { DamageLocation } from "./BackupError";
import { RECORD_KINDS } from "./backupFormat";

type LabelledField = keyof typeof documents.damage.fields;

const recordNameSchema = z.union([
  z.object({ title: titleSchema }).transform(({ title }) => title),
  z.object({ name: listNameSchema }).transform(({ name }) => name),
]);

function isLabelledField(field: PropertyKey | undefined): field is LabelledField {
  return field !== undefined && field in documents.damage.fields;
}

/** Names the damaged record and field for the user. Returns null for damage outside the records. */
export function describeDamage({ key, elementIndex, value, field }: DamageLocation): string | null {
  const kind = RECORD_KINDS.find((recordKind) => recordKind === key);
  if (!kind) return null;

  const number = elementIndex + 1;
  const numberedRecord = translate(`documents.damage.records.${kind}`, { number });
  const name = recordNameSchema.safeParse(value).data;
  const record = name
    ? translate("documents.damage.namedRecord", { record: numberedRecord, name })
    : numberedRecord;
  return isLabelledField(field)
    ? translate("documents.damage.inField", {
        record,
        field: translate(`documents.damage.fields.${field}`),
      })
    : translate("documents.damage.inRecord", { record });
}
