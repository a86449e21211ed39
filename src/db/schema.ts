import { sql } from "drizzle-orm";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const placesTable = sqliteTable(
  "places",
  {
    id: text("id").primaryKey(),
    title: text("title").notNull(),
    latitude: real("latitude").notNull(),
    longitude: real("longitude").notNull(),
    address: text("address"),
    city: text("city"),
    countryCode: text("country_code"),
    notes: text("notes").notNull(),
    visitedAt: text("visited_at").notNull(),
    listIds: text("list_ids", { mode: "json" }).$type<string[]>().notNull(),
    photoId: text("photo_id"),
    source: text("source", { enum: ["manual", "photo", "legacy"] }).notNull(),
    geocodeState: text("geocode_state", { enum: ["pending", "done", "failed"] }).notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    deletedAt: text("deleted_at"),
    // Title, city, country and notes without case or accents. SQLite folds only ASCII.
    searchText: text("search_text").notNull(),
  },
  (table) => [
    // The trailing columns let filters, search and counts read only the index.
    index("places_by_visit")
      .on(
        table.visitedAt,
        table.createdAt,
        table.id,
        table.listIds,
        table.countryCode,
        table.searchText,
      )
      .where(sql`deleted_at is null`),
    index("places_by_city")
      .on(table.countryCode, table.city, table.listIds)
      .where(sql`deleted_at is null`),
    index("places_by_lists")
      .on(table.listIds, table.visitedAt, table.photoId)
      .where(sql`deleted_at is null`),
    index("places_by_photo")
      .on(table.photoId)
      .where(sql`photo_id is not null`),
    index("places_by_geocode_state")
      .on(table.geocodeState)
      .where(sql`deleted_at is null`),
  ],
);

export const photosTable = sqliteTable(
  "photos",
  {
    id: text("id").primaryKey(),
    libraryAssetId: text("library_asset_id"),
    // Paths are relative to the document directory, which moves when iOS updates the app.
    thumbnailPath: text("thumbnail_path").notNull(),
    copiedPath: text("copied_path"),
    takenAt: text("taken_at"),
    latitude: real("latitude"),
    longitude: real("longitude"),
    // The thumbnail transfer queue. The file is absent while the state is "pendingDownload".
    thumbnailState: text("thumbnail_state", {
      enum: ["pendingUpload", "pendingDownload", "synced"],
    }).notNull(),
  },
  (table) => [
    index("photos_by_library_asset").on(table.libraryAssetId),
    index("photos_by_taken_time").on(table.takenAt),
    index("photos_by_thumbnail_state").on(table.thumbnailState),
  ],
);

export const listsTable = sqliteTable("lists", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  color: text("color").notNull(),
  builtIn: integer("built_in", { mode: "boolean" }).notNull(),
  sortOrder: integer("sort_order").notNull(),
  updatedAt: text("updated_at").notNull(),
  deletedAt: text("deleted_at"),
});

export const syncRecordsTable = sqliteTable(
  "sync_records",
  {
    entity: text("entity", { enum: ["place", "list", "photo"] }).notNull(),
    recordId: text("record_id").notNull(),
    changeTag: text("change_tag"),
    pending: integer("pending", { mode: "boolean" }).notNull(),
    // The server's reason for refusing the record; the next local write clears it.
    rejectionReason: text("rejection_reason"),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.recordId] }),
    index("sync_records_by_pending").on(table.pending),
  ],
);
