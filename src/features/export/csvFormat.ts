import { unparse } from "papaparse";

import type { List, Place } from "@/db/records";
import { getCountryName } from "@/lib/countries";

import type { ExportFormat } from "./ExportFormat";

const COLUMNS = [
  "title",
  "latitude",
  "longitude",
  "city",
  "country",
  "visitedAt",
  "lists",
  "notes",
];

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = "\uFEFF";

// Papa Parse's own pattern misses a formula with a line break. Matching leading apostrophes too
// makes the added apostrophe reversible.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠\t\r]/;

function formatRows(rows: unknown[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function toRow(place: Place, lists: readonly List[]): unknown[] {
  const listNames = lists.filter(({ id }) => place.listIds.includes(id)).map(({ name }) => name);
  return [
    place.title,
    place.latitude,
    place.longitude,
    place.city,
    place.countryCode && getCountryName(place.countryCode),
    place.visitedAt,
    listNames.join("; "),
    place.notes,
  ];
}

export const csvFormat: ExportFormat = {
  mimeType: "text/csv",
  formatHeader: () => BYTE_ORDER_MARK + formatRows([COLUMNS]),
  formatPlaces: (places, lists) => formatRows(places.map((place) => toRow(place, lists))),
  footer: "",
};
