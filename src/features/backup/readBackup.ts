import { z } from "zod";

import type { List, Place } from "@/db/records";
import type { ReportProgress } from "@/lib/ReportProgress";
import type { PickedDocument } from "@/services/DocumentExchange";
import type { Runtime } from "@/state/createRuntime";

import { EXPORT_FORMAT_NAME } from "../export/jsonFormat";
import { BackupError, type BackupErrorReason } from "./BackupError";
import {
  assertCountsWithinLimits,
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  backupListSchema,
  backupPhotoSchema,
  backupPlaceSchema,
  countsSchema,
  RECORD_KINDS,
  timestampSchema,
  type RecordCounts,
} from "./backupFormat";
import { removeStagedThumbnails, stageThumbnail, type StagedPhoto } from "./stagedThumbnails";
import { streamBackupEntries, type BackupEntry } from "./streamBackupEntries";

/** A validated backup. Its thumbnails are on disk until `removeStagedThumbnails` is called. */
export interface Backup {
  createdAt: string;
  lists: List[];
  places: Place[];
  photos: StagedPhoto[];
}

interface BackupDraft extends Omit<Backup, "createdAt"> {
  hasFormatName: boolean;
  unknownEntryCount: number;
  version?: number;
  createdAt?: string;
  counts?: RecordCounts;
}

// Another app's large JSON file is refused without reading it to the end.
const MAX_UNKNOWN_ENTRY_COUNT = 1_000;

const CONTENT_REASONS = new Set<BackupErrorReason>(["damaged", "truncated", "newerVersion"]);

/** Validates the whole of `document` and changes nothing in the journal. Refusals are `BackupError`s. */
export async function readBackup(
  runtime: Runtime,
  document: PickedDocument,
  reportProgress: ReportProgress,
): Promise<Backup> {
  const draft: BackupDraft = {
    hasFormatName: false,
    unknownEntryCount: 0,
    lists: [],
    places: [],
    photos: [],
  };
  try {
    await streamBackupEntries(document, (entry) => addEntry(runtime, draft, entry), reportProgress);
    return completeBackup(draft);
  } catch (error) {
    removeStagedThumbnails(runtime.services.files, draft.photos);
    // Another app's file can have a "version" or "places" too.
    const isForeignFile =
      !draft.hasFormatName && error instanceof BackupError && CONTENT_REASONS.has(error.reason);
    throw isForeignFile ? new BackupError("notBackup", error.message) : error;
  } finally {
    document.release();
  }
}

async function addEntry(runtime: Runtime, draft: BackupDraft, entry: BackupEntry): Promise<void> {
  switch (entry.key) {
    case "format":
      assertFormatName(entry.value);
      draft.hasFormatName = true;
      break;
    case "version":
      draft.version = parseEntry(z.int().positive(), entry);
      if (draft.version > BACKUP_VERSION) {
        throw new BackupError(
          "newerVersion",
          `version ${draft.version} is above ${BACKUP_VERSION}`,
        );
      }
      break;
    case "createdAt":
      draft.createdAt = parseEntry(timestampSchema, entry);
      break;
    case "counts":
      draft.counts = parseEntry(countsSchema, entry);
      assertCountsWithinLimits(draft.counts);
      break;
    case "lists":
      draft.lists.push(parseEntry(backupListSchema, entry));
      break;
    case "places":
      draft.places.push(parseEntry(backupPlaceSchema, entry));
      break;
    case "photos": {
      const { thumbnail, ...photo } = parseEntry(backupPhotoSchema, entry);
      const stagedPath = thumbnail && (await stageThumbnail(runtime, thumbnail));
      draft.photos.push({ ...photo, stagedPath });
      break;
    }
    default:
      draft.unknownEntryCount += 1;
      if (!draft.hasFormatName && draft.unknownEntryCount > MAX_UNKNOWN_ENTRY_COUNT) {
        throw new BackupError(
          "notBackup",
          `No format in ${MAX_UNKNOWN_ENTRY_COUNT} unknown entries`,
        );
      }
  }
  assertCountsWithinLimits(countRecords(draft));
}

function countRecords({ lists, places, photos }: Omit<Backup, "createdAt">): RecordCounts {
  return { lists: lists.length, places: places.length, photos: photos.length };
}

function assertFormatName(formatName: unknown): void {
  if (formatName === BACKUP_FORMAT_NAME) return;
  const reason = formatName === EXPORT_FORMAT_NAME ? "export" : "notBackup";
  throw new BackupError(reason, `format is not "${BACKUP_FORMAT_NAME}"`);
}

function parseEntry<Value>(schema: z.ZodType<Value>, entry: BackupEntry): Value {
  const { success, data, error } = schema.safeParse(entry.value);
  if (success) return data;
  const location = { ...entry, field: error.issues[0]?.path[0] };
  throw new BackupError("damaged", `${entry.key}: ${z.prettifyError(error)}`, location);
}

function completeBackup(draft: BackupDraft): Backup {
  const { hasFormatName, version, createdAt, counts, lists, places, photos } = draft;
  if (!hasFormatName || !version || !createdAt || !counts) {
    throw new BackupError("damaged", "format, version, createdAt or counts is missing");
  }
  for (const kind of RECORD_KINDS) {
    const idCount = new Set(draft[kind].map(({ id }) => id)).size;
    if (draft[kind].length !== counts[kind] || idCount !== counts[kind]) {
      throw new BackupError("damaged", `${kind} must hold ${counts[kind]} distinct records`);
    }
  }
  return { createdAt, lists, places, photos };
}
