import { z } from "zod";

import { MAX_LIST_NAME_LENGTH, type List } from "@/db/records";
import { countCodePoints, removeUnstorableCharacters } from "@/lib/text";
import { translate } from "@/locales/translate";

export type ListFormValues = Pick<List, "name" | "color">;

export const listNameSchema = z
  .string()
  .overwrite(removeUnstorableCharacters)
  .trim()
  .min(1, translate("lists.editor.errors.nameRequired"))
  .refine(
    (name) => countCodePoints(name) <= MAX_LIST_NAME_LENGTH,
    translate("lists.editor.errors.nameTooLong", { limit: MAX_LIST_NAME_LENGTH }),
  );

/** Two lists have the same name when these values are equal. */
export function normalizeListName(name: string): string {
  return name.normalize("NFC").toLowerCase();
}

/**
 * Refuses the name of any of `lists`, ignoring case. `editedList` may keep its own name, even when
 * sync has brought a second list with that name.
 */
export function createListFormSchema(
  lists: readonly List[],
  editedList?: List,
): z.ZodType<ListFormValues, ListFormValues> {
  const usedNames = new Set(lists.map((list) => normalizeListName(list.name)));
  if (editedList) usedNames.delete(normalizeListName(editedList.name));

  return z.object({
    name: listNameSchema.refine(
      (name) => !usedNames.has(normalizeListName(name)),
      translate("lists.editor.errors.nameInUse"),
    ),
    color: z.string(),
  });
}
