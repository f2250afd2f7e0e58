-- Scores follow from ratings and claims. The server counts every marked account afresh when it starts.
DELETE FROM "score_shares";--> statement-breakpoint
DELETE FROM "score_pools";--> statement-breakpoint
CREATE TABLE "email_codes" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"guesses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handed_mails" (
	"token" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"topic" jsonb NOT NULL,
	"recipients" text[] NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_counts" (
	"key" text NOT NULL,
	"token" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "mail_counts_key_token_pk" PRIMARY KEY("key","token")
);
--> statement-breakpoint
CREATE TABLE "score_links" (
	"contact_id" uuid PRIMARY KEY NOT NULL,
	"pool_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_email_unique";--> statement-breakpoint
DROP INDEX "mails_due_at_index";--> statement-breakpoint
DROP INDEX "score_shares_pool_id_seniority_index";--> statement-breakpoint
ALTER TABLE "mails" ADD COLUMN "is_held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mails" ADD COLUMN "token" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "score_pools" ADD COLUMN "voice_sum" double precision NOT NULL;--> statement-breakpoint
ALTER TABLE "score_pools" ADD COLUMN "rater_count" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "score_shares" ADD COLUMN "home_id" uuid NOT NULL;--> statement-breakpoint
ALTER TABLE "score_shares" ADD COLUMN "contact_id" uuid;--> statement-breakpoint
ALTER TABLE "score_shares" ADD COLUMN "is_company_contact" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "score_shares" ADD COLUMN "is_public" boolean NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_status" text DEFAULT 'unasked' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "was_asked_at_sign_up" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "bounces_read" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "needs_recount" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handed_mails" ADD CONSTRAINT "handed_mails_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "handed_mails_owner_id_index" ON "handed_mails" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "handed_mails_at_index" ON "handed_mails" USING btree ("at");--> statement-breakpoint
CREATE INDEX "mails_next_index" ON "mails" USING btree ((case topic ->> 'kind' when 'plain' then 0 when 'advanceNotice' then 1 else 2 end),"due_at");--> statement-breakpoint
CREATE INDEX "score_shares_pool_id_index" ON "score_shares" USING btree ("pool_id");--> statement-breakpoint
CREATE INDEX "score_shares_contact_id_index" ON "score_shares" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_holder_index" ON "users" USING btree ("email") WHERE email_status <> 'lost';--> statement-breakpoint
ALTER TABLE "score_pools" DROP COLUMN "star_sum";--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_token_unique" UNIQUE("token");--> statement-breakpoint
UPDATE "users" SET "needs_recount" = true;
