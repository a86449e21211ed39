import type { Journal } from "@/db/createJournal";
import { MAX_LIST_NAME_LENGTH } from "@/db/records";
import { EPOCH_TIMESTAMP } from "@/db/timestamps";

import { normalizeListName } from "../lists/listFormSchema";
import { pickListColor } from "../lists/pickListColor";
import { splitAtCodePoint } from "./convertLegacyText";
import { deriveLegacyListId } from "./readLegacyStore";

/** Returns the `listIds` for `category`, and creates its list unless one has or had that name. */
export function resolveLegacyList(journal: Journal, category: string): string[] {
  const name = splitAtCodePoint(category, MAX_LIST_NAME_LENGTH)[0].trim();
  if (name === "") return [];

  const normalizedName = normalizeListName(name);
  const id = deriveLegacyListId(normalizedName);
  const lists = journal.lists.findAll();
  const liveLists = lists.filter((list) => list.deletedAt === null);
  const existingList =
    liveLists.find((list) => normalizeListName(list.name) === normalizedName) ??
    lists.find((list) => list.id === id);
  if (existingList) return existingList.deletedAt === null ? [existingList.id] : [];

  journal.lists.write([
    {
      id,
      name,
      color: pickListColor(liveLists),
      builtIn: false,
      sortOrder: (lists.at(-1)?.sortOrder ?? -1) + 1,
      updatedAt: EPOCH_TIMESTAMP,
      deletedAt: null,
    },
  ]);
  return [id];
}
