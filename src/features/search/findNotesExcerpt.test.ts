import { findNotesExcerpt } from "./findNotesExcerpt";

const NOTES = "Queued from six.\nThe crème brûlée was worth it.";

test("starts one word before the match", () => {
  expect(findNotesExcerpt(NOTES, "Bistro", ["creme"])).toBe("…The crème brûlée was worth it.");
});

test("has no ellipsis at the start of the notes", () => {
  expect(findNotesExcerpt("Queued from six.", "Bistro", ["queued"])).toBe("Queued from six.");
});

test("returns undefined when the visible text has every term", () => {
  expect(findNotesExcerpt(NOTES, "Crème Bistro", ["creme"])).toBeUndefined();
});
