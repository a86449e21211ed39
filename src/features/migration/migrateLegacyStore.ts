import { PENDING_ADDRESS } from "@/db/createPlaceRepository";
import type { PhotoRef, Place } from "@/db/records";
import { EPOCH_TIMESTAMP, toTimestamp } from "@/db/timestamps";
import { toCalendarDate } from "@/lib/calendarDate";
import type { ReportProgress } from "@/lib/ReportProgress";
import type { Runtime } from "@/state/createRuntime";

import { convertLegacyText } from "./convertLegacyText";
import { importLegacyPhoto } from "./importLegacyPhoto";
import { createLegacyEntryParser, readLegacyStore, type LegacyEntry } from "./readLegacyStore";
import { resolveLegacyList } from "./resolveLegacyList";

/** The counts include the places that an interrupted run has already stored. */
export interface MigrationResult {
  placeCount: number;
  missingPhotoCount: number;
  shortenedNotesCount: number;
  /** One name, which can be empty, for each entry without a valid position. */
  unusableNames: string[];
}

interface ConvertedEntry {
  place: Omit<Place, "listIds">;
  photo: PhotoRef | null;
  category: string;
}

const BATCH_SIZE = 100;

/**
 * Imports the legacy places into the journal, and never modifies the legacy store. A run after an
 * interrupted one skips the stored ids. Resolves to null when the legacy store is absent or empty.
 */
export async function migrateLegacyStore(
  runtime: Runtime,
  reportProgress: ReportProgress,
): Promise<MigrationResult | null> {
  const storedEntries = await readLegacyStore(runtime.services.keyValueStorage);
  const result = await migrateEntries(runtime, storedEntries, reportProgress);
  await runtime.stores.settings.update({ migrationDone: true });
  return storedEntries.length > 0 ? result : null;
}

async function migrateEntries(
  runtime: Runtime,
  storedEntries: readonly unknown[],
  reportProgress: ReportProgress,
): Promise<MigrationResult> {
  const parseEntry = createLegacyEntryParser();
  const batch: ConvertedEntry[] = [];
  const result: MigrationResult = {
    placeCount: 0,
    missingPhotoCount: 0,
    shortenedNotesCount: 0,
    unusableNames: [],
  };

  for (const [index, storedEntry] of storedEntries.entries()) {
    await reportProgress(index, storedEntries.length);
    const entry = parseEntry(storedEntry);
    const { coordinate } = entry;
    if (!coordinate) {
      result.unusableNames.push(entry.name);
      continue;
    }

    const { isShortened, ...text } = convertLegacyText(entry);
    let place: ConvertedEntry["place"] | undefined = runtime.journal.places.findById(entry.placeId);
    if (!place) {
      const photo = entry.photoUri ? await importLegacyPhoto(runtime, entry) : null;
      place = { ...buildPlace(runtime, entry), ...text, ...coordinate, photoId: photo?.id ?? null };
      batch.push({ place, photo, category: entry.category });
      if (batch.length === BATCH_SIZE) commitBatch(runtime, batch.splice(0));
    }
    result.placeCount += 1;
    if (entry.photoUri && place.photoId === null) result.missingPhotoCount += 1;
    if (isShortened) result.shortenedNotesCount += 1;
  }
  if (batch.length > 0) commitBatch(runtime, batch);
  return result;
}

function buildPlace(
  { services }: Runtime,
  entry: LegacyEntry,
): Omit<Place, "title" | "notes" | "latitude" | "longitude" | "listIds" | "photoId"> {
  const now = services.clock.now();
  return {
    ...PENDING_ADDRESS,
    id: entry.placeId,
    visitedAt: entry.date ?? toCalendarDate(now),
    source: "legacy",
    createdAt: toTimestamp(now),
    updatedAt: EPOCH_TIMESTAMP,
    deletedAt: null,
  };
}

function commitBatch({ journal }: Runtime, batch: readonly ConvertedEntry[]): void {
  const listIdsByCategory = new Map<string, string[]>();
  journal.transact(() => {
    for (const { place, photo, category } of batch) {
      const listIds = listIdsByCategory.get(category) ?? resolveLegacyList(journal, category);
      listIdsByCategory.set(category, listIds);
      if (photo) journal.photos.write([photo]);
      journal.places.write([{ ...place, listIds }]);
    }
  });
}
