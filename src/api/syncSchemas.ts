import { z, type ZodType } from "zod";

import type { components } from "./schema";

type Schemas = components["schemas"];

export type JournalRecord = Schemas["JournalRecord"];
export type PhotoRecord = Schemas["PhotoRecord"];
export type PushResult = Schemas["PushResult"];
export type PullPage = Schemas["PullResponse"];

export const MAX_PUSH_RECORD_COUNT = 500;

// A photo's id becomes part of a file path.
const photoIdSchema = z.guid();

const recordSchema: ZodType<JournalRecord> = z.union([
  z.object({
    entity: z.literal("place"),
    id: z.string(),
    title: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    address: z.string().nullable(),
    city: z.string().nullable(),
    countryCode: z.string().nullable(),
    notes: z.string(),
    visitedAt: z.string(),
    listIds: z.array(z.string()),
    photoId: photoIdSchema.nullable(),
    source: z.enum(["manual", "photo", "legacy"]),
    geocodeState: z.enum(["pending", "done", "failed"]),
    createdAt: z.string(),
    updatedAt: z.string(),
    deletedAt: z.null(),
  }),
  z.object({
    entity: z.literal("photo"),
    id: photoIdSchema,
    takenAt: z.string().nullable(),
    latitude: z.number().nullable(),
    longitude: z.number().nullable(),
  }),
  z.object({
    entity: z.literal("list"),
    id: z.string(),
    name: z.string(),
    color: z.string(),
    builtIn: z.boolean(),
    sortOrder: z.number(),
    updatedAt: z.string(),
    deletedAt: z.null(),
  }),
  z.object({
    entity: z.enum(["place", "list"]),
    id: z.string(),
    updatedAt: z.string(),
    deletedAt: z.string(),
  }),
]);

const pushResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("accepted") }),
  z.object({ status: z.literal("stale"), record: recordSchema }),
  z.object({ status: z.literal("invalid"), reason: z.string() }),
]);

export function createPushResponseSchema(recordCount: number): ZodType<Schemas["PushResponse"]> {
  return z.object({ results: z.array(pushResultSchema).length(recordCount) });
}

export const pullResponseSchema: ZodType<PullPage> = z.object({
  records: z.array(recordSchema),
  changeTag: z.string(),
  hasMore: z.boolean(),
});

export const signInResponseSchema: ZodType<Schemas["SignInResponse"]> = z.object({
  authorizationUrl: z.url({ protocol: /^https?$/ }),
});

export const exchangeResponseSchema: ZodType<Schemas["ExchangeResponse"]> = z.object({
  journalId: z.string(),
});
