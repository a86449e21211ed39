import type { List, Place } from "@/db/records";

/** The text of an export is its header, each batch of places, and its footer. */
export interface ExportFormat {
  mimeType: string;
  formatHeader(lists: readonly List[]): string;
  formatPlaces(places: readonly Place[], lists: readonly List[], startIndex: number): string;
  footer: string;
}
