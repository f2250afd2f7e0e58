ALTER TABLE "brokers" ADD COLUMN "free_min" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "rate_cents" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "clock_ends_at" text DEFAULT 'departed' NOT NULL;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "step_min" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "step_rounding" text DEFAULT 'up' NOT NULL;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "cap_cents" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "layover_after_min" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "layover_cents" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "notice_lead_min" integer;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "submit_within_hours" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "clock_ends_at" text DEFAULT 'departed' NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "step_min" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "step_rounding" text DEFAULT 'up' NOT NULL;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "cap_cents" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "layover_after_min" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "layover_cents" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "notice_lead_min" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "submit_within_hours" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "agreed_cents" integer;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "agreed_reason" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "truck_no" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "trailer_no" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "invoice_note" text;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "bol_in_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "bol_out_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "told_broker_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "stops" ADD COLUMN "not_billing" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "truck_no" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "trailer_no" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "leased_on" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "carrier_email" text;