import { normalizeForSearch, removeUnstorableCharacters } from "@/lib/text";

// Each term is one SQL condition, and SQLite limits the depth of an expression.
const MAX_TERM_COUNT = 32;

/** Returns the distinct words of `text` without case or accents. Blank text has none. */
export function parseSearchTerms(text: string): string[] {
  const words = normalizeForSearch(removeUnstorableCharacters(text)).match(/\S+/g);
  return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}
