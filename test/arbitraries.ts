import * as fc from "fast-check";

import { notesSchema, titleSchema } from "@/features/places/placeFieldSchemas";

export const PROPERTY_OPTIONS = { seed: 20_261_015, numRuns: 60 };

const SPECIAL_TEXTS = [
  ..."\"',;=+-@<>&\\ \t\r\n\v\u0085\u2028\uFEFF\uFFFF😀",
  "\r\n",
  "]]>",
  "&amp;",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.string({ maxLength: 3 }),
  ),
  maxLength: 12,
});

/** Any title that the place form accepts. It also fits a list's name. */
export const titleArbitrary = textArbitrary
  .map((text) => titleSchema.safeParse(text).data)
  .filter((title) => title !== undefined);

export const notesArbitrary = textArbitrary.map((text) => notesSchema.parse(text));

export function createDegreesArbitrary(limit: number) {
  // Adding 0 turns -0, which JSON and SQLite do not keep, into 0.
  return fc.double({ min: -limit, max: limit, noNaN: true }).map((degrees) => degrees + 0);
}
