CREATE TABLE `lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`built_in` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`library_asset_id` text,
	`thumbnail_path` text NOT NULL,
	`copied_path` text,
	`taken_at` text,
	`latitude` real,
	`longitude` real,
	`thumbnail_state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_library_asset` ON `photos` (`library_asset_id`);--> statement-breakpoint
CREATE INDEX `photos_by_taken_time` ON `photos` (`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_by_thumbnail_state` ON `photos` (`thumbnail_state`);--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`address` text,
	`city` text,
	`country_code` text,
	`notes` text NOT NULL,
	`visited_at` text NOT NULL,
	`list_ids` text NOT NULL,
	`photo_id` text,
	`source` text NOT NULL,
	`geocode_state` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `places_by_visit` ON `places` (`visited_at`,`created_at`,`id`,`list_ids`,`country_code`,`search_text`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `places_by_city` ON `places` (`country_code`,`city`,`list_ids`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `places_by_lists` ON `places` (`list_ids`,`visited_at`,`photo_id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `places_by_photo` ON `places` (`photo_id`) WHERE photo_id is not null;--> statement-breakpoint
CREATE INDEX `places_by_geocode_state` ON `places` (`geocode_state`) WHERE deleted_at is null;--> statement-breakpoint
CREATE TABLE `sync_records` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`change_tag` text,
	`pending` integer NOT NULL,
	`rejection_reason` text,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_records_by_pending` ON `sync_records` (`pending`);