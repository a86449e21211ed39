import { randomUUID } from "node:crypto";

import type { JournalRecord, PhotoRecord } from "@/api/syncSchemas";

import { PARIS, PARIS_ADDRESS } from "../factories";

type PlaceRecord = Extract<JournalRecord, { title: string }>;

const TIMESTAMP = "2026-09-14T10:00:00.000Z";

export function buildPlaceRecord(overrides: Partial<PlaceRecord> = {}): PlaceRecord {
  return {
    entity: "place",
    id: randomUUID(),
    title: "Café",
    ...PARIS,
    ...PARIS_ADDRESS,
    notes: "",
    visitedAt: "2026-09-14",
    listIds: [],
    photoId: null,
    source: "manual",
    geocodeState: "done",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...overrides,
  };
}

export function buildPhotoRecord(): PhotoRecord {
  return { entity: "photo", id: randomUUID(), takenAt: TIMESTAMP, ...PARIS };
}
