import { normalizeForSearch, removeUnstorableCharacters } from "@/lib/text";

/** Returns the distinct words of `text` without case or accents. Blank text has none. */
export function parseSearchTerms(text: string): string[] {
  const words = normalizeForSearch(removeUnstorableCharacters(text)).match(/\S+/g);
  return [...new Set(words)];
}
