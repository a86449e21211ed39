import { findLivePlaces } from "@/db/findLivePlaces";

import type { DocumentSource } from "../documents/DocumentSource";
import { writeInBatches } from "../documents/writeInBatches";
import { csvFormat } from "./csvFormat";
import { gpxFormat } from "./gpxFormat";
import { jsonFormat } from "./jsonFormat";

export const EXPORT_EXTENSIONS = ["csv", "gpx", "json"] as const;

export type ExportExtension = (typeof EXPORT_EXTENSIONS)[number];

const FORMATS = { csv: csvFormat, gpx: gpxFormat, json: jsonFormat };

export function createExportSource(extension: ExportExtension): DocumentSource {
  const format = FORMATS[extension];
  return {
    baseName: "roamink-places",
    extension,
    mimeType: format.mimeType,
    async write({ journal }, writeText, reportProgress) {
      const lists = journal.lists.findLive();
      writeText(format.formatHeader(lists));
      await writeInBatches(
        findLivePlaces(journal.database),
        (places, startIndex) => writeText(format.formatPlaces(places, lists, startIndex)),
        reportProgress,
      );
      writeText(format.footer);
    },
  };
}
