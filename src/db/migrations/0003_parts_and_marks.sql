CREATE TABLE `arrows` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`attachmentId` text NOT NULL,
	`tail` text NOT NULL,
	`head` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `arrowsByAttachment` ON `arrows` (`attachmentId`);--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`entryId` text NOT NULL,
	`name` text NOT NULL,
	`count` integer NOT NULL,
	`torque` text,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `partsByEntry` ON `parts` (`entryId`);--> statement-breakpoint
CREATE TABLE `pins` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`attachmentId` text NOT NULL,
	`partId` text NOT NULL,
	`position` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pinsByAttachment` ON `pins` (`attachmentId`);--> statement-breakpoint
CREATE INDEX `pinsByPart` ON `pins` (`partId`);--> statement-breakpoint
ALTER TABLE `attachments` ADD `rotation` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `entries` ADD `storageLocation` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `entriesByStorageLocation` ON `entries` (`storageLocation`,`updatedAt`);