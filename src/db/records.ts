import type { listsTable, photosTable, placesTable, syncRecordsTable } from "./schema";

export type Place = Omit<typeof placesTable.$inferSelect, "searchText">;
export type PhotoRef = typeof photosTable.$inferSelect;
export type List = typeof listsTable.$inferSelect;
export type SyncRecord = typeof syncRecordsTable.$inferSelect;
export type SyncEntity = SyncRecord["entity"];

/** The part of a place that the map reads. A change of title or notes does not reach it. */
export interface Pin extends Pick<Place, "id" | "latitude" | "longitude" | "countryCode"> {
  listIds: readonly string[];
}

/** Limits in Unicode code points. The server enforces the same values. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5_000;
export const MAX_LIST_NAME_LENGTH = 40;
