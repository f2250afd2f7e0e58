ALTER TABLE "claims" ADD COLUMN "size_bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "claims" SET "size_bytes" = octet_length("claims"::text);
