import { countCodePoints, normalizeForSearch, removeUnstorableCharacters } from "./text";

test("counts an emoji as one code point", () => {
  expect(countCodePoints("a😀")).toBe(2);
});

test("removes U+0000 and lone surrogates but keeps emoji", () => {
  expect(removeUnstorableCharacters("a\0b\ud83dc😀")).toBe("abc😀");
});

test.each([
  ["Café", "cafe"],
  ["Tromsø", "tromso"],
  ["Łódź", "lodz"],
  ["İstanbul", "istanbul"],
  ["Straße", "strasse"],
  ["St John’s", "st john's"],
])("normalizes %s to %s for search", (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
