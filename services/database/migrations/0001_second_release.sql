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
CREATE INDEX `chat_messages_replies` ON `chat_messages` (`reply_to_id`) WHERE reply_to_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE `poll_votes` ADD `comment` text;--> statement-breakpoint
ALTER TABLE `polls` ADD `description` text;
