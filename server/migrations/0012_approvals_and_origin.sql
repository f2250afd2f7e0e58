CREATE TABLE "origin" (
	"written_as" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "approval_version" bigint;