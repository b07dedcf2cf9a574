DROP TRIGGER IF EXISTS `front_tallies_on_insert`;--> statement-breakpoint
DROP TRIGGER IF EXISTS `front_tallies_on_update`;--> statement-breakpoint
DROP TRIGGER IF EXISTS `front_tallies_on_delete`;--> statement-breakpoint
DROP TABLE IF EXISTS `front_tallies`;--> statement-breakpoint
CREATE TABLE `import_files` (
	`source` text NOT NULL,
	`fingerprint` integer NOT NULL,
	`origin` integer NOT NULL,
	`file_time` integer NOT NULL,
	`profile_version` text,
	PRIMARY KEY(`source`, `fingerprint`)
);
--> statement-breakpoint
CREATE TABLE `system_profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text,
	`description` text,
	`photo_uri` text
);
--> statement-breakpoint
DROP INDEX `members_listed`;--> statement-breakpoint
ALTER TABLE `members` ADD `emoji` text;--> statement-breakpoint
CREATE INDEX `members_listed` ON `members` (name COLLATE NOCASE,`id`,`pronouns`,`color`,`photo_uri`,`archived`,`favorite`,`is_custom_front`,`emoji`);--> statement-breakpoint
ALTER TABLE `groups` ADD `emoji` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `reply_to_id` text REFERENCES chat_messages(id) ON DELETE set null;--> statement-breakpoint
CREATE INDEX `chat_messages_by_date` ON `chat_messages` (`created_at`);--> statement-breakpoint
CREATE INDEX `chat_messages_replies` ON `chat_messages` (`reply_to_id`) WHERE reply_to_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE `notes` ADD `settled` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `notes_by_date` ON `notes` (`created_at`);--> statement-breakpoint
ALTER TABLE `poll_votes` ADD `comment` text;--> statement-breakpoint
ALTER TABLE `polls` ADD `description` text;--> statement-breakpoint
CREATE INDEX `front_entries_written` ON `front_entries` (`start_at`,`status`,`notes`,`member_id`,`id`) WHERE status IS NOT NULL OR notes IS NOT NULL;--> statement-breakpoint
DELETE FROM `local_state` WHERE `key` = 'front.lastChange';--> statement-breakpoint
CREATE TABLE `new_import_links` (
	`id` integer PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`record_type` text NOT NULL,
	`external_id` text NOT NULL,
	`record_id` text NOT NULL,
	`origin` text,
	`outcome` text,
	`version` text,
	`guessed_end` text
);
--> statement-breakpoint
INSERT INTO `new_import_links` (`source`, `record_type`, `external_id`, `record_id`)
	SELECT source, record_type, json_group_array(external_id ORDER BY place), json_group_array(record_id ORDER BY place)
	FROM (SELECT *, row_number() OVER (ORDER BY source, record_type, external_id) AS place FROM `import_links`)
	GROUP BY source, record_type, place / 1000 ORDER BY min(place);--> statement-breakpoint
DROP TABLE `import_links`;--> statement-breakpoint
ALTER TABLE `new_import_links` RENAME TO `import_links`;--> statement-breakpoint
CREATE INDEX `import_links_by_list` ON `import_links` (`source`,`record_type`);
