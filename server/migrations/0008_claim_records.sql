ALTER TABLE "sent_invoices" DROP CONSTRAINT "sent_invoices_stopId_unique";--> statement-breakpoint
ALTER TABLE "claims" ALTER COLUMN "paid_cents" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "advance_notices" ADD COLUMN "cc" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "advance_notices" ADD COLUMN "refused" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "advance_notices" ADD COLUMN "held" text;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "stop_type" text;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "stop_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "invoices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "mails" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "payments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "pay_by" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "payee" text;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "reached" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "last_mail_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sent_invoices" ADD COLUMN "serial" bigint DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "claims_last_mail_at_index" ON "claims" USING btree ("last_mail_at");--> statement-breakpoint
ALTER TABLE "sent_invoices" ADD CONSTRAINT "sent_invoices_stopId_serial_unique" UNIQUE("stop_id","serial");--> statement-breakpoint
-- What the first release kept outside the claim's row. The rest of its record is worked out on reading.
UPDATE "sent_invoices" SET "serial" = (
	SELECT count(*) FROM jsonb_array_elements("claims"."history") AS "mail" WHERE "mail" ->> 'notice' = '1'
) + ("claims"."sent_at" IS NULL)::int
FROM "claims" WHERE "claims"."stop_id" = "sent_invoices"."stop_id" AND "claims"."owner_id" = "sent_invoices"."owner_id";--> statement-breakpoint
UPDATE "claims" SET "payee" = concat_ws(E'\n', "invoice" #>> '{carrier,name}', (
	SELECT string_agg("line", E'\n' ORDER BY "place")
	FROM jsonb_array_elements_text("invoice" #> '{carrier,remitTo}') WITH ORDINALITY AS "lines" ("line", "place")
))
FROM "sent_invoices" WHERE "claims"."stop_id" = "sent_invoices"."stop_id" AND "claims"."owner_id" = "sent_invoices"."owner_id";--> statement-breakpoint
UPDATE "claims" SET "stop_type" = "stops"."type", "stop_at" = (
	SELECT min("at") FROM "stamps" WHERE "stamps"."stop_id" = "stops"."id" AND "kind" = 'arrived'
)
FROM "stops" WHERE "stops"."id" = "claims"."stop_id" AND "stops"."owner_id" = "claims"."owner_id";--> statement-breakpoint
UPDATE "claims" SET
	"last_mail_at" = ("history" -> -1 ->> 'sentAt')::timestamptz,
	"reached" = ARRAY(
		SELECT DISTINCT "mail" ->> 'to' FROM jsonb_array_elements("history") AS "mail"
		WHERE "mail" ->> 'notice' = '1' AND NOT "undelivered" AND NOT "restored"
	);
--> statement-breakpoint
UPDATE "claims" SET "payee" = concat_ws(E'\n', coalesce(nullif("company", ''), nullif("name", ''), "reply_email"), "remit_to")
FROM "users" WHERE "users"."id" = "claims"."owner_id" AND "claims"."self_sent";
