CREATE TABLE `bagScans` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`entryId` text NOT NULL,
	`bagId` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bagScansByEntry` ON `bagScans` (`entryId`);--> statement-breakpoint
ALTER TABLE `entries` ADD `refittedAt` integer;--> statement-breakpoint
ALTER TABLE `entries` ADD `skipReason` text;--> statement-breakpoint
ALTER TABLE `entries` ADD `reassemblyRank` integer;