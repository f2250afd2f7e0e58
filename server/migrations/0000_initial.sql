CREATE SEQUENCE "public"."google_turns" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"company" text,
	"mc_number" text,
	"remit_to" text,
	"reply_email" text NOT NULL,
	"default_free_min" integer NOT NULL,
	"default_rate_cents" integer NOT NULL,
	"auto_detect" boolean DEFAULT false NOT NULL,
	"reminders" boolean DEFAULT false NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"pro_expires_at" timestamp with time zone,
	"first_invoice_sent_at" timestamp with time zone,
	"subscription" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"guesses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_previousTokenHash_unique" UNIQUE("previous_token_hash")
);
--> statement-breakpoint
CREATE TABLE "store_purchases" (
	"store" text NOT NULL,
	"key" text NOT NULL,
	"facts" jsonb NOT NULL,
	"owner_id" uuid,
	"owner_paid_ms" bigint,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "store_purchases_store_key_pk" PRIMARY KEY("store","key")
);
--> statement-breakpoint
CREATE TABLE "test_purchases" (
	"owner_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"reported_ids" uuid[] NOT NULL,
	CONSTRAINT "test_purchases_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
CREATE TABLE "advance_notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"stop_id" uuid NOT NULL,
	"to" text NOT NULL,
	"status" text NOT NULL,
	"sent_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"failure" text,
	"undelivered" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"stop_id" uuid NOT NULL,
	"broker_id" uuid,
	"facility_id" uuid,
	"amount_cents" bigint NOT NULL,
	"billable_min" integer NOT NULL,
	"sent_at" timestamp with time zone,
	"billed_at" timestamp with time zone,
	"to" text NOT NULL,
	"notices_sent" integer NOT NULL,
	"next_notice_at" timestamp with time zone,
	"status" text NOT NULL,
	"paid_cents" integer,
	"closed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"self_sent" boolean NOT NULL,
	"delivery" text NOT NULL,
	"failure" text,
	"undelivered" boolean DEFAULT false NOT NULL,
	"history" jsonb NOT NULL,
	"invoice_no" text NOT NULL,
	"fingerprint" text NOT NULL,
	"load_no" text NOT NULL,
	"broker_name" text NOT NULL,
	"facility_name" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "claims_stopId_ownerId_unique" UNIQUE("stop_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "recent_sends" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"invoice" jsonb NOT NULL,
	CONSTRAINT "sent_invoices_stopId_unique" UNIQUE("stop_id")
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"stop_id" uuid,
	"topic" jsonb NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"stop_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"mime" text NOT NULL,
	"link_token" text NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "attachments_linkToken_unique" UNIQUE("link_token")
);
--> statement-breakpoint
CREATE TABLE "brokers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"mc_number" text,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"type" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"pin_approximate" boolean DEFAULT false NOT NULL,
	"source" text NOT NULL,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"facility_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"set_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"stop_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "ratings_stopId_targetType_unique" UNIQUE("stop_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "stamps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"stop_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"distance_from_pin_m" double precision,
	"confirmed_far" boolean NOT NULL,
	"location_issue" text,
	"entered_later" boolean NOT NULL,
	"original_at" timestamp with time zone,
	"edits" jsonb NOT NULL,
	"clock_offset_ms" bigint,
	"backwards_clock_at" timestamp with time zone,
	"device_id" uuid,
	"set_aside" boolean NOT NULL,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"facility_id" uuid,
	"broker_id" uuid,
	"type" text NOT NULL,
	"appointment_at" timestamp with time zone,
	"load_no" text NOT NULL,
	"rate_con_no" text NOT NULL,
	"free_min" integer NOT NULL,
	"rate_cents" integer NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"terms_confirmed" boolean NOT NULL,
	"skipped" jsonb NOT NULL,
	"phone_time_zone" text,
	"versions" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "tombstones_owner_id_id_type_pk" PRIMARY KEY("owner_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "score_pools" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opaque_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"name" text,
	"detail" text,
	"public_target_id" uuid,
	"words" text,
	"star_sum" integer NOT NULL,
	"rating_count" integer NOT NULL,
	"claims_sent" integer NOT NULL,
	"claims_paid" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_shares" (
	"owner_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"pool_id" uuid NOT NULL,
	"seniority" bigserial NOT NULL,
	"name" text NOT NULL,
	"detail" text,
	"public_target_id" uuid,
	"star_sum" integer NOT NULL,
	"rating_count" integer NOT NULL,
	"claims_sent" integer NOT NULL,
	"claims_paid" integer NOT NULL,
	CONSTRAINT "score_shares_owner_id_target_id_target_type_pk" PRIMARY KEY("owner_id","target_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_purchases" ADD CONSTRAINT "store_purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_purchases" ADD CONSTRAINT "test_purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advance_notices" ADD CONSTRAINT "advance_notices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advance_notices" ADD CONSTRAINT "advance_notices_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_sends" ADD CONSTRAINT "recent_sends_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_invoices" ADD CONSTRAINT "sent_invoices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_invoices" ADD CONSTRAINT "sent_invoices_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "brokers" ADD CONSTRAINT "brokers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamps" ADD CONSTRAINT "stamps_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamps" ADD CONSTRAINT "stamps_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_broker_id_brokers_id_fk" FOREIGN KEY ("broker_id") REFERENCES "public"."brokers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_shares" ADD CONSTRAINT "score_shares_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_owner_id_index" ON "sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "store_purchases_owner_id_index" ON "store_purchases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "store_purchases_next_check_at_index" ON "store_purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "advance_notices_owner_id_revision_index" ON "advance_notices" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "advance_notices_stop_id_index" ON "advance_notices" USING btree ("stop_id");--> statement-breakpoint
CREATE INDEX "claims_owner_id_revision_index" ON "claims" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "claims_owner_id_broker_id_index" ON "claims" USING btree ("owner_id","broker_id");--> statement-breakpoint
CREATE INDEX "claims_owner_id_facility_id_index" ON "claims" USING btree ("owner_id","facility_id");--> statement-breakpoint
CREATE INDEX "recent_sends_owner_id_index" ON "recent_sends" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sent_invoices_owner_id_index" ON "sent_invoices" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mails_owner_id_index" ON "mails" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mails_stop_id_index" ON "mails" USING btree ("stop_id");--> statement-breakpoint
CREATE INDEX "mails_due_at_index" ON "mails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "attachments_owner_id_revision_index" ON "attachments" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "attachments_stop_id_index" ON "attachments" USING btree ("stop_id");--> statement-breakpoint
CREATE INDEX "brokers_owner_id_revision_index" ON "brokers" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "facilities_owner_id_revision_index" ON "facilities" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "facilities_directory_index" ON "facilities" USING btree ("revision") WHERE owner_id is null;--> statement-breakpoint
CREATE INDEX "pins_owner_id_revision_index" ON "pins" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "pins_facility_id_owner_id_index" ON "pins" USING btree ("facility_id","owner_id");--> statement-breakpoint
CREATE INDEX "ratings_owner_id_revision_index" ON "ratings" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "ratings_target_id_index" ON "ratings" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "stamps_owner_id_revision_index" ON "stamps" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "stamps_stop_id_index" ON "stamps" USING btree ("stop_id");--> statement-breakpoint
CREATE INDEX "stops_owner_id_revision_index" ON "stops" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "stops_facility_id_owner_id_index" ON "stops" USING btree ("facility_id","owner_id");--> statement-breakpoint
CREATE INDEX "stops_broker_id_owner_id_index" ON "stops" USING btree ("broker_id","owner_id");--> statement-breakpoint
CREATE INDEX "tombstones_owner_id_revision_index" ON "tombstones" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "score_pools_words_id_index" ON "score_pools" USING btree ("words","id");--> statement-breakpoint
CREATE INDEX "score_pools_target_type_words_id_index" ON "score_pools" USING btree ("target_type","words","id");--> statement-breakpoint
CREATE INDEX "score_pools_search_index" ON "score_pools" USING gin (array_to_tsvector(array_remove(string_to_array(words, ' '), '')));--> statement-breakpoint
CREATE INDEX "score_shares_pool_id_seniority_index" ON "score_shares" USING btree ("pool_id","seniority") WHERE rating_count > 0;