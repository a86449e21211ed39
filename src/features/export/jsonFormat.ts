import { formatJsonElements } from "../documents/formatJsonElements";
import type { ExportFormat } from "./ExportFormat";

/** Lets a restore tell a JSON export from a backup. */
export const EXPORT_FORMAT_NAME = "roamink-export";

export const jsonFormat: ExportFormat = {
  mimeType: "application/json",
  formatHeader: (lists) =>
    `{"format":"${EXPORT_FORMAT_NAME}",\n"lists":[${formatJsonElements(lists, 0)}\n],\n"places":[`,
  formatPlaces(places, lists, startIndex) {
    const liveListIds = new Set(lists.map(({ id }) => id));
    const exportedPlaces = places.map((place) => ({
      ...place,
      listIds: place.listIds.filter((id) => liveListIds.has(id)),
    }));
    return formatJsonElements(exportedPlaces, startIndex);
  },
  footer: "\n]}\n",
};
