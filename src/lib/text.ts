/** Length limits count Unicode code points, as the server does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes U+0000 and lone surrogates, which PostgreSQL and UTF-8 cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, "");
}

/** Letters that Unicode normalisation does not decompose, and the phone keyboard's apostrophes. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join("")}]`, "g");

/** Folds case and accents, so that "cafe" matches "Café" and "tromso" matches "Tromsø". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(SEARCH_EQUIVALENT_PATTERN, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}
