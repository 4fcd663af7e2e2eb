CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`command` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`parent_id` text,
	`sort_key` text,
	`timeline_key` text,
	`search_text` text,
	`is_reply_pending` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_parent` ON `records` (`type`,`parent_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `records_by_timeline` ON `records` (`timeline_key`,`parent_id`,`search_text`) WHERE timeline_key IS NOT NULL;--> statement-breakpoint
CREATE INDEX `records_dirty` ON `records` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE INDEX `records_reply_pending` ON `records` (`id`) WHERE is_reply_pending = 1;