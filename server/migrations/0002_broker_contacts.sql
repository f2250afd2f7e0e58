ALTER TABLE "brokers" ADD COLUMN "more_emails" text;--> statement-breakpoint
ALTER TABLE "brokers" ADD COLUMN "notice_email" text;