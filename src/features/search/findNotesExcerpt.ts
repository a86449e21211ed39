import { normalizeForSearch } from "@/lib/text";

const WORDS_BEFORE_MATCH = 1;
const MAX_WORD_COUNT = 16;

/** Returns the part of `notes` that explains a match which `visibleText` does not, if there is one. */
export function findNotesExcerpt(
  notes: string,
  visibleText: string,
  searchTerms: readonly string[],
): string | undefined {
  const normalizedText = normalizeForSearch(visibleText);
  const term = searchTerms.find((candidate) => !normalizedText.includes(candidate));
  if (term === undefined) return undefined;

  const words = notes.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) => normalizeForSearch(word).includes(term));
  if (matchIndex < 0) return undefined;

  const start = Math.max(0, matchIndex - WORDS_BEFORE_MATCH);
  return `${start > 0 ? "…" : ""}${words.slice(start, start + MAX_WORD_COUNT).join(" ")}`;
}
