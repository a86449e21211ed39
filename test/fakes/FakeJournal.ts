import { randomUUID } from "node:crypto";

import { ApiError } from "@/api/ApiError";
import type { JournalRecord, PullPage, PushResult } from "@/api/syncSchemas";
import { MAX_LIST_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/db/records";
import { countCodePoints, removeUnstorableCharacters } from "@/lib/text";

/** One journal of the fake sync server. */
export class FakeJournal {
  readonly thumbnails = new Map<string, Uint8Array>();
  pageSize = 500;
  private epoch = randomUUID();
  private changeCounter = 0;
  private readonly rows = new Map<string, { changeNumber: number; record: JournalRecord }>();

  findRecord(entity: JournalRecord["entity"], id: string): JournalRecord | undefined {
    return this.rows.get(`${entity}/${id}`)?.record;
  }

  getRecords(): JournalRecord[] {
    return [...this.rows.values()].map(({ record }) => record);
  }

  push(records: JournalRecord[]): PushResult[] {
    for (const record of records) {
      const stored = this.findRecord(record.entity, record.id);
      if (findViolation(record) || (stored && getVersion(stored) >= getVersion(record))) continue;
      this.changeCounter += 1;
      this.rows.set(`${record.entity}/${record.id}`, { changeNumber: this.changeCounter, record });
    }
    return records.map((record) => {
      const reason = findViolation(record);
      if (reason) return { status: "invalid", reason };
      const stored = this.findRecord(record.entity, record.id) ?? record;
      return stored === record ? { status: "accepted" } : { status: "stale", record: stored };
    });
  }

  pull(since: string | null): PullPage {
    const [epoch, counter] = since?.split("/") ?? [this.epoch, "0"];
    const sinceNumber = Number(counter);
    if (epoch !== this.epoch || sinceNumber > this.changeCounter) {
      throw new ApiError("change_tag_expired", "since: not a change tag of this journal", 410);
    }
    const changes = [...this.rows.values()]
      .filter(({ changeNumber }) => changeNumber > sinceNumber)
      .sort((first, second) => first.changeNumber - second.changeNumber);
    const page = changes.slice(0, this.pageSize);
    return {
      records: page.map(({ record }) => record),
      changeTag: `${this.epoch}/${page.at(-1)?.changeNumber ?? sinceNumber}`,
      hasMore: changes.length > page.length,
    };
  }

  /** Does what the server's retention job does to an unreferenced photo. */
  purgePhoto(photoId: string): void {
    this.rows.delete(`photo/${photoId}`);
    this.thumbnails.delete(photoId);
  }

  /** Restores an empty database backup and rotates the epoch; installs stay signed in. */
  reset(): void {
    this.rows.clear();
    this.thumbnails.clear();
    this.epoch = randomUUID();
  }
}

function getVersion(record: JournalRecord): string {
  return record.entity === "photo" ? "" : record.updatedAt;
}

function isValidText(text: string, minLength: number, maxLength: number): boolean {
  const length = countCodePoints(text);
  return length >= minLength && length <= maxLength && removeUnstorableCharacters(text) === text;
}

function findViolation(record: JournalRecord): string | null {
  if (record.entity === "photo" || record.deletedAt !== null) return null;
  if (record.entity === "list") {
    return isValidText(record.name, 1, MAX_LIST_NAME_LENGTH) ? null : "name: not valid";
  }
  if (!isValidText(record.title, 1, MAX_TITLE_LENGTH)) return "title: not valid";
  if (!isValidText(record.notes, 0, MAX_NOTES_LENGTH)) return "notes: not valid";
  if (Math.abs(record.latitude) > 90) return "latitude: out of range";
  return Math.abs(record.longitude) > 180 ? "longitude: out of range" : null;
}
