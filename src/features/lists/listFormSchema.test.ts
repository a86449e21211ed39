import { BUILT_IN_LISTS } from "@/db/builtInLists";
import type { List } from "@/db/records";

import { createListFormSchema } from "./listFormSchema";

const CAFES = { ...BUILT_IN_LISTS[0], id: "cafes", name: "Cafés" } as List;

function parseName(name: string, editedList?: List) {
  const schema = createListFormSchema([...BUILT_IN_LISTS, CAFES], editedList);
  return schema.safeParse({ name, color: "#12857F" });
}

test.each([
  ["a blank name", "   ", "Give your list a name."],
  ["41 characters", "a".repeat(41), "Shorten the name to 40 characters or fewer."],
  ["a used name in another case", " NATURE ", "You already have a list with this name."],
  ["a used name with a combining accent", "CAFE\u0301S", "You already have a list with this name."],
])("refuses %s", (_name, name, expected) => {
  expect(parseName(name).error?.issues[0]?.message).toBe(expected);
});

test("counts an emoji as one character", () => {
  expect(parseName("🌍".repeat(40)).success).toBe(true);
});

test("trims the name", () => {
  expect(parseName(" Beaches ").data?.name).toBe("Beaches");
});

test("lets a list change the case of its own name", () => {
  expect(parseName("CAFÉS", CAFES).success).toBe(true);
});
