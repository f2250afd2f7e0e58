CREATE TABLE "deleted_accounts" (
	"id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_marks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "sync_marks_ownerId_revision_unique" UNIQUE("owner_id","revision")
);
--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "restored" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "cancelled_with" jsonb;--> statement-breakpoint
ALTER TABLE "tombstones" ADD COLUMN "seen" jsonb;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;