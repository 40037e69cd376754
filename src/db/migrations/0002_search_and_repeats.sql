CREATE TABLE `meterReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`projectId` text NOT NULL,
	`value` real NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meterReadingsByProject` ON `meterReadings` (`projectId`,`createdAt`,`value`);--> statement-breakpoint
DROP INDEX `tasksByProject`;--> statement-breakpoint
ALTER TABLE `tasks` ADD `dueMeter` real;--> statement-breakpoint
ALTER TABLE `tasks` ADD `repeat` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `anchorDay` integer;--> statement-breakpoint
ALTER TABLE `tasks` ADD `hasRepeated` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `tasks` ADD `earlierTaskId` text;--> statement-breakpoint
ALTER TABLE `tasks` ADD `searchText` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `unrepeatedTasks` ON `tasks` (`status`) WHERE "tasks"."repeat" IS NOT NULL AND NOT "tasks"."hasRepeated";--> statement-breakpoint
CREATE INDEX `tasksByProject` ON `tasks` (`projectId`,`status`,`dueDate`,`dueMeter`,`updatedAt`,`id`);--> statement-breakpoint
ALTER TABLE `entries` ADD `searchText` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `entriesForSearch` ON `entries` (`createdAt`,`searchText`);--> statement-breakpoint
ALTER TABLE `projects` ADD `meterUnit` text;