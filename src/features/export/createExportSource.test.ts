import { parse } from "csv-parse/sync";
import * as fc from "fast-check";

import { BUILT_IN_LIST_IDS } from "@/db/builtInLists";
import type { NewPlace } from "@/db/createPlaceRepository";

import { notesArbitrary, PROPERTY_OPTIONS, titleArbitrary } from "../../../test/arbitraries";
import { createTestRuntime } from "../../../test/createTestRuntime";
import { ignoreProgress, writeToText } from "../../../test/documents";
import { buildPlaceFields, createPlaces } from "../../../test/factories";
import { parseGpx } from "../../../test/parseGpx";
import { writeDocument } from "../documents/writeDocument";
import { createExportSource, type ExportExtension } from "./createExportSource";

const { nature, travel } = BUILT_IN_LIST_IDS;

async function exportPlace(extension: ExportExtension, fields: Partial<NewPlace>) {
  const runtime = await createTestRuntime();
  runtime.journal.places.create(buildPlaceFields(fields));
  return writeToText(runtime, createExportSource(extension));
}

function parseCsv(text: string): Record<string, string>[] {
  return parse(text, { bom: true, columns: true });
}

describe.each([
  ["csv", parseCsv],
  ["gpx", parseGpx],
  ["json", (text: string) => JSON.parse(text).places],
] as const)("%s export", (extension, parsePlaces) => {
  it("holds every live place across batches, and no deleted one", async () => {
    const runtime = await createTestRuntime();
    const [deletedPlace] = createPlaces(runtime.journal, 601);
    runtime.journal.places.remove(deletedPlace!.id);

    const text = await writeToText(runtime, createExportSource(extension));

    expect(parsePlaces(text)).toHaveLength(600);
  });

  it("has a dated file name", async () => {
    const runtime = await createTestRuntime();
    const document = await writeDocument(runtime, createExportSource(extension), ignoreProgress);
    expect(document.fileName).toBe(`roamink-places-2026-10-15.${extension}`);
  });
});

describe("CSV", () => {
  it("starts with a byte order mark and has the specified columns", async () => {
    expect(await exportPlace("csv", { listIds: [travel, nature], notes: "Lovely" })).toBe(
      "\uFEFFtitle,latitude,longitude,city,country,visitedAt,lists,notes\r\n" +
        "Café,48.8566,2.3522,Paris,France,2026-09-14,Nature; Travel,Lovely\r\n",
    );
  });

  it("keeps a title with quotes and a comma in one field", async () => {
    const text = await exportPlace("csv", { title: 'Café "Rio", Centro' });
    expect(parseCsv(text)).toMatchObject([{ title: 'Café "Rio", Centro' }]);
  });

  it.each(["=1+1\nsecond line", "+1", "-1", "@SUM(A1)", " =1", "\n=1"])(
    "marks the notes %j as text for a spreadsheet",
    async (notes) => {
      expect(parseCsv(await exportPlace("csv", { notes }))).toMatchObject([{ notes: `'${notes}` }]);
    },
  );

  it("keeps a negative longitude a number", async () => {
    expect(await exportPlace("csv", { longitude: -43.17 })).toContain(",-43.17,");
  });

  it("keeps any title and notes", async () => {
    const removeTextMarker = (text = "") => text.replace(/^'(?=['\s]*[=+\-@＝＋－＠\t\r])/, "");
    await fc.assert(
      fc.asyncProperty(titleArbitrary, notesArbitrary, async (title, notes) => {
        const rows = parseCsv(await exportPlace("csv", { title, notes }));
        expect(rows.map((row) => [row.title, row.notes].map(removeTextMarker))).toEqual([
          [title, notes],
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("GPX", () => {
  it("orders the children as time, name, desc, with the time at noon UTC", async () => {
    const [waypoint] = parseGpx(await exportPlace("gpx", { notes: "Lovely" }));
    expect(Object.entries(waypoint!).slice(2)).toEqual([
      ["time", "2026-09-14T12:00:00Z"],
      ["name", "Café"],
      ["desc", "Lovely"],
    ]);
  });

  it.each([
    [0.0000001, 180, "0.0000001", "-180"],
    [90, 179.9999999, "90", "179.9999999"],
    [-10, 179.99999999, "-10", "-180"],
    [51.4779, 0, "51.4779", "0"],
    [0, 32.58, "0", "32.58"],
  ])("writes (%d, %d) as (%s, %s)", async (latitude, longitude, lat, lon) => {
    expect(parseGpx(await exportPlace("gpx", { latitude, longitude }))).toMatchObject([
      { lat, lon },
    ]);
  });

  it("drops only the control character from text with markup", async () => {
    const text = await exportPlace("gpx", { title: "Fish & Chips <3", notes: "]]> 🐟\v!" });
    expect(parseGpx(text)).toMatchObject([{ name: "Fish & Chips <3", desc: "]]> 🐟!" }]);
  });

  it("keeps any title and notes, except the characters that XML forbids", async () => {
    const removeForbidden = (text: string) =>
      text.replace(/[\x00-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g, "");
    await fc.assert(
      fc.asyncProperty(titleArbitrary, notesArbitrary, async (title, notes) => {
        const waypoints = parseGpx(await exportPlace("gpx", { title, notes }));
        expect(waypoints.map(({ name = "", desc = "" }) => [name, desc])).toEqual([
          [title, notes].map(removeForbidden),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("JSON", () => {
  it("holds the full Place and List arrays", async () => {
    const runtime = await createTestRuntime();
    const places = createPlaces(runtime.journal, 1, { listIds: [travel] });

    const exported = JSON.parse(await writeToText(runtime, createExportSource("json")));

    expect(exported).toMatchObject({ places, lists: runtime.journal.lists.findLive() });
  });

  it("leaves out a deleted list and its id", async () => {
    const runtime = await createTestRuntime();
    const list = runtime.journal.lists.create({ name: "Coffee", color: "#A8730A" });
    runtime.journal.lists.remove(list.id);
    createPlaces(runtime.journal, 1, { listIds: [list.id] });

    expect(await writeToText(runtime, createExportSource("json"))).not.toContain(list.id);
  });
});
