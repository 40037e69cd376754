DROP INDEX `openTimeSessions`;--> statement-breakpoint
CREATE INDEX `timeSessionsByEnd` ON `timeSessions` (`endedAt`,`startedAt`);--> statement-breakpoint
DROP INDEX `missingAttachments`;--> statement-breakpoint
ALTER TABLE `attachments` ADD `archivedProjectId` text;--> statement-breakpoint
CREATE INDEX `storedAttachments` ON `attachments` (`id`) WHERE "attachments"."localUri" is not null;--> statement-breakpoint
CREATE INDEX `missingAttachments` ON `attachments` (`archivedProjectId`) WHERE "attachments"."localUri" IS NULL AND "attachments"."remotePath" IS NOT NULL;--> statement-breakpoint
DROP INDEX `entriesByStorageLocation`;--> statement-breakpoint
DROP INDEX `entriesForSearch`;--> statement-breakpoint
CREATE INDEX `entriesByStorageLocation` ON `entries` (`storageLocation`,`updatedAt`) WHERE "entries"."storageLocation" != '';--> statement-breakpoint
CREATE INDEX `entriesForSearch` ON `entries` (`createdAt`,`searchMask`);--> statement-breakpoint
DROP INDEX `entryTagsByTag`;--> statement-breakpoint
CREATE INDEX `entryTagsByTag` ON `entryTags` (`tagId`,`entryId`);--> statement-breakpoint
DROP INDEX `tasksByProject`;--> statement-breakpoint
CREATE INDEX `tasksByUpdateTime` ON `tasks` (`projectId`,`updatedAt`);--> statement-breakpoint
CREATE INDEX `tasksByCreationTime` ON `tasks` (`createdAt`);--> statement-breakpoint
CREATE INDEX `openTasksByDueDate` ON `tasks` (`projectId`,`dueDate`) WHERE "tasks"."dueDate" IS NOT NULL AND "tasks"."status" != 'done';--> statement-breakpoint
CREATE INDEX `tasksByDueMeter` ON `tasks` (`projectId`,`dueMeter`,`status`) WHERE "tasks"."dueMeter" is not null;--> statement-breakpoint
CREATE INDEX `tasksWithInconsistentCompletion` ON `tasks` (`status`) WHERE CASE "tasks"."status" WHEN 'done' THEN "tasks"."progress" != 100 OR "tasks"."completedAt" IS NULL ELSE "tasks"."completedAt" IS NOT NULL END;--> statement-breakpoint
CREATE INDEX `tasksWithMeterMismatch` ON `tasks` (`status`) WHERE ("tasks"."dueMeter" IS NULL) != ("tasks"."repeat" ->> 'meterInterval' IS NULL);--> statement-breakpoint
CREATE INDEX `tasksByProject` ON `tasks` (`projectId`,`status`,`dueDate`,`dueMeter`,`priority`,`sortIndex`,`updatedAt`,`id`);--> statement-breakpoint
ALTER TABLE `outbox` ADD `isDerived` integer DEFAULT false NOT NULL;