CREATE TABLE "partial_uploads" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"file" jsonb NOT NULL,
	"folder" text NOT NULL,
	"piece_ends" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"moved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "partial_uploads_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "upload_days" (
	"owner_id" uuid NOT NULL,
	"bytes" bigint NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "upload_days_owner_id_pk" PRIMARY KEY("owner_id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "is_stripped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "partial_uploads" ADD CONSTRAINT "partial_uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partial_uploads" ADD CONSTRAINT "partial_uploads_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_days" ADD CONSTRAINT "upload_days_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "partial_uploads_stop_id_index" ON "partial_uploads" USING btree ("stop_id");