DROP INDEX `entriesForSearch`;--> statement-breakpoint
ALTER TABLE `entries` ADD `searchMask` integer DEFAULT -1 NOT NULL;--> statement-breakpoint
CREATE INDEX `entriesForSearch` ON `entries` (`createdAt`,`searchMask`,`searchText`);