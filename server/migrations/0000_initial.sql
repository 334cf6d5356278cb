CREATE TABLE "accounts" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"sync_counter" bigint DEFAULT 0 NOT NULL,
	"synced_bytes" bigint DEFAULT 0 NOT NULL,
	"free_credits" integer DEFAULT 3 NOT NULL,
	"pack_credits" integer DEFAULT 0 NOT NULL,
	"plan_credits" integer DEFAULT 0 NOT NULL,
	"plan_renews_at" timestamp with time zone,
	"referral_code" text NOT NULL,
	"referred_by" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_hash_unique" UNIQUE("email_hash"),
	CONSTRAINT "accounts_referral_code_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"uid" uuid NOT NULL,
	"device_id" text NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email_hash_key_fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"uid" uuid NOT NULL,
	"entity_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"story_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"device_id" text NOT NULL,
	"byte_count" integer NOT NULL,
	"is_counted" boolean NOT NULL,
	"removal_reason" text,
	"entity" json,
	CONSTRAINT "sync_records_uid_entity_id_pk" PRIMARY KEY("uid","entity_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_uid_accounts_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."accounts"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_uid_index" ON "sessions" USING btree ("uid");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_version_index" ON "sync_records" USING btree ("uid","version");--> statement-breakpoint
CREATE INDEX "sync_records_story_index" ON "sync_records" USING btree ("story_id","uid","entity_type","entity_id");--> statement-breakpoint
-- Drizzle's schema cannot express column compression. lz4 is faster than the default, but optional in PostgreSQL builds.
DO $$ BEGIN
	ALTER TABLE "sync_records" ALTER COLUMN "entity" SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;
