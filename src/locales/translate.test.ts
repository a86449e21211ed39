import { translate } from "./translate";

test.each([
  [1, "1 place"],
  [10_000, "10,000 places"],
])("writes a count of %d as %s", (count, expected) => {
  expect(translate("common.placeCount", { count })).toBe(expected);
});

test("keeps placeholders and dollar signs in the user's text", () => {
  const title = "%{title} $& _#$#_";
  expect(translate("placeDetail.photoOf", { title })).toBe(`Photo of ${title}`);
});
