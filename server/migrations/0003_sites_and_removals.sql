ALTER TABLE "stamps" ADD COLUMN "crossing_confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stamps" ADD COLUMN "removed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "appointment_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "site" jsonb;