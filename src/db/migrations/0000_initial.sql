CREATE TABLE `entryDrafts` (
	`ownerId` text PRIMARY KEY NOT NULL,
	`draft` text NOT NULL,
	`updatedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`operation` text NOT NULL,
	`table` text NOT NULL,
	`recordId` text NOT NULL,
	`generation` integer NOT NULL,
	`fields` text NOT NULL,
	`stamps` text NOT NULL,
	`createdAt` integer NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE INDEX `refusedChanges` ON `outbox` (`recordId`) WHERE "outbox"."refusal" is not null;--> statement-breakpoint
CREATE TABLE `pendingDeletions` (
	`recordId` text PRIMARY KEY NOT NULL,
	`table` text NOT NULL,
	`deletedAt` integer NOT NULL,
	`rows` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `retainedRecords` (
	`id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `tombstones`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `syncQueue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`op` text NOT NULL,
	`attachmentId` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`lastAttemptAt` integer,
	`hasFailed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `syncQueue_attachmentId_unique` ON `syncQueue` (`attachmentId`);--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`table` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`createdAt` integer NOT NULL,
	`syncCursor` text,
	`syncedFields` text,
	`lastSyncedAt` integer
);
--> statement-breakpoint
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
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`entryId` text NOT NULL,
	`remotePath` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`order` integer NOT NULL,
	`rotation` integer DEFAULT 0 NOT NULL,
	`localUri` text,
	`uploadState` text DEFAULT 'uploaded' NOT NULL,
	`needsVerification` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachmentsByEntry` ON `attachments` (`entryId`);--> statement-breakpoint
CREATE INDEX `missingAttachments` ON `attachments` (`entryId`) WHERE "attachments"."localUri" IS NULL AND "attachments"."remotePath" IS NOT NULL;--> statement-breakpoint
CREATE INDEX `unverifiedAttachments` ON `attachments` (`id`) WHERE "attachments"."needsVerification";--> statement-breakpoint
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
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`taskId` text NOT NULL,
	`stepNumber` integer NOT NULL,
	`stepSuffix` integer NOT NULL,
	`shortCode` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`note` text NOT NULL,
	`printedAt` integer,
	`storageLocation` text DEFAULT '' NOT NULL,
	`refittedAt` integer,
	`skipReason` text,
	`reassemblyRank` integer,
	`searchText` text DEFAULT '' NOT NULL,
	`searchMask` integer DEFAULT -1 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entriesByTask` ON `entries` (`taskId`,`stepNumber`,`stepSuffix`);--> statement-breakpoint
CREATE INDEX `entriesByShortCode` ON `entries` (`shortCode`);--> statement-breakpoint
CREATE INDEX `entriesByStorageLocation` ON `entries` (`storageLocation`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `entriesForSearch` ON `entries` (`createdAt`,`searchMask`,`searchText`);--> statement-breakpoint
CREATE TABLE `entryTags` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`entryId` text NOT NULL,
	`tagId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entryTagsByEntry` ON `entryTags` (`entryId`);--> statement-breakpoint
CREATE INDEX `entryTagsByTag` ON `entryTags` (`tagId`);--> statement-breakpoint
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
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`entryId` text NOT NULL,
	`name` text NOT NULL,
	`count` integer NOT NULL,
	`torque` text,
	`order` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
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
CREATE TABLE `preprintedLabels` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`shortCode` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `preprintedLabelsByShortCode` ON `preprintedLabels` (`shortCode`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`archived` integer NOT NULL,
	`meterUnit` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`userId` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rescues` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`recordId` text NOT NULL,
	`recordTable` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`userId` text NOT NULL,
	`foldedName` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`status` text NOT NULL,
	`priority` text NOT NULL,
	`dueDate` text,
	`progress` integer NOT NULL,
	`sortIndex` integer NOT NULL,
	`completedAt` integer,
	`dueMeter` real,
	`repeat` text,
	`anchorDay` integer,
	`hasRepeated` integer DEFAULT false NOT NULL,
	`earlierTaskId` text,
	`lastStepNumber` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasksByProject` ON `tasks` (`projectId`,`status`,`dueDate`,`dueMeter`,`updatedAt`,`id`);--> statement-breakpoint
CREATE INDEX `unrepeatedTasks` ON `tasks` (`status`) WHERE "tasks"."repeat" IS NOT NULL AND NOT "tasks"."hasRepeated";--> statement-breakpoint
CREATE TABLE `textConflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`recordId` text NOT NULL,
	`recordTable` text NOT NULL,
	`field` text NOT NULL,
	`text` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `timeSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	`taskId` text NOT NULL,
	`startedAt` integer NOT NULL,
	`endedAt` integer,
	`manual` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `timeSessionsByTask` ON `timeSessions` (`taskId`,`startedAt`,`endedAt`);--> statement-breakpoint
CREATE INDEX `openTimeSessions` ON `timeSessions` (`startedAt`) WHERE "timeSessions"."endedAt" is null;