CREATE TABLE "applied_changes" (
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	CONSTRAINT "applied_changes_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "sync_commits_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "sync_heads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"token" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"table_name" text NOT NULL,
	"version" bigint NOT NULL,
	"is_deleted" boolean NOT NULL,
	"first_parent_id" text,
	"second_parent_id" text,
	"json" text NOT NULL,
	CONSTRAINT "sync_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_heads" ADD CONSTRAINT "sync_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_records_user_id_version_index" ON "sync_records" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "sync_records_user_id_first_parent_id_index" ON "sync_records" USING btree ("user_id","first_parent_id") WHERE "sync_records"."first_parent_id" is not null;--> statement-breakpoint
CREATE INDEX "sync_records_user_id_second_parent_id_index" ON "sync_records" USING btree ("user_id","second_parent_id") WHERE "sync_records"."second_parent_id" is not null;