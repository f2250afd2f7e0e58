ALTER TABLE "brokers" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "facilities" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;