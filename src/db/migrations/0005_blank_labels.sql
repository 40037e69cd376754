CREATE TABLE `labelClaims` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`labelId` text NOT NULL,
	`entryId` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `labelClaimsByLabel` ON `labelClaims` (`labelId`);--> statement-breakpoint
CREATE INDEX `labelClaimsByEntry` ON `labelClaims` (`entryId`);--> statement-breakpoint
CREATE TABLE `preprintedLabels` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`shortCode` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `preprintedLabelsByShortCode` ON `preprintedLabels` (`shortCode`);