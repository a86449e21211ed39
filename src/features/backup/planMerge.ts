import type { Journal } from "@/db/createJournal";
import type { List, Place } from "@/db/records";
import { computeUserEditTimestamp, EPOCH_TIMESTAMP } from "@/db/timestamps";

import type { Backup } from "./readBackup";

export type DuplicateChoice = "replace" | "keep";

export interface MergePlan<Entity> {
  /** The records to write, with their final `updatedAt`. */
  records: Entity[];
  /** Records that are new to this phone or were deleted on it. */
  addedCount: number;
  /** Records whose id belongs to a live record on this phone. */
  duplicateCount: number;
}

export function planMerge(
  journal: Journal,
  backup: Backup,
  choice: DuplicateChoice,
  now: number,
): { places: MergePlan<Place>; lists: MergePlan<List> } {
  const localPlaces = journal.places.findByIds(backup.places.map(({ id }) => id));
  const localLists = journal.lists.findAll();
  const seedIds = new Set(localLists.filter(isUneditedSeed).map(({ id }) => id));
  const backupLists = backup.lists.filter(({ id }) => !seedIds.has(id));
  const lists = planRecords(backupLists, localLists, choice, now);
  const editedSeeds = backup.lists.filter((list) => seedIds.has(list.id) && !isUneditedSeed(list));
  return {
    places: planRecords(backup.places, localPlaces, choice, now),
    lists: { ...lists, records: [...lists.records, ...editedSeeds] },
  };
}

/** Every phone has the built-in lists, so one that nobody has edited is neither new nor a duplicate. */
function isUneditedSeed(list: List): boolean {
  return list.builtIn && list.updatedAt === EPOCH_TIMESTAMP;
}

function planRecords<Entity extends Place | List>(
  backupRecords: readonly Entity[],
  localRecords: readonly Entity[],
  choice: DuplicateChoice,
  now: number,
): MergePlan<Entity> {
  const localById = new Map(localRecords.map((record) => [record.id, record]));
  const records: Entity[] = [];
  let duplicateCount = 0;

  for (const record of backupRecords) {
    const local = localById.get(record.id);
    if (!local) {
      // Its own `updatedAt` loses against a newer edit in the cloud.
      records.push(record);
      continue;
    }
    const isDuplicate = local.deletedAt === null;
    if (isDuplicate) duplicateCount += 1;
    if (isDuplicate && (choice === "keep" || hasSameContent(record, local))) continue;
    // Replacing or reviving a record is the user's edit, which must win the next sync.
    const latestUpdatedAt = local.updatedAt > record.updatedAt ? local.updatedAt : record.updatedAt;
    records.push({ ...record, updatedAt: computeUserEditTimestamp(latestUpdatedAt, now) });
  }
  return { records, duplicateCount, addedCount: backupRecords.length - duplicateCount };
}

function hasSameContent(first: Place | List, second: Place | List): boolean {
  const keys = Object.keys(first).filter((key) => key !== "updatedAt");
  return JSON.stringify(first, keys) === JSON.stringify(second, keys);
}
