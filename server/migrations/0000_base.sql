CREATE TYPE "public"."position_accuracy" AS ENUM('exact', 'approximate');--> statement-breakpoint
CREATE TYPE "public"."grouping_kind" AS ENUM('diocese', 'order', 'other');--> statement-breakpoint
CREATE TYPE "public"."event_type" AS ENUM('mass', 'rosary', 'vespers', 'adoration', 'confession', 'other');--> statement-breakpoint
CREATE TYPE "public"."exception_action" AS ENUM('cancel', 'move');--> statement-breakpoint
CREATE TYPE "public"."service_language" AS ENUM('arabic', 'syriac', 'french', 'english', 'armenian', 'mixed');--> statement-breakpoint
CREATE TYPE "public"."sign_in_event_kind" AS ENUM('request', 'failure');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('editor', 'admin');--> statement-breakpoint
CREATE TYPE "public"."staff_status" AS ENUM('invited', 'active', 'revoked');--> statement-breakpoint
CREATE TABLE "church_sources" (
	"source_key" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "churches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name_en" text,
	"name_ar" text,
	"grouping_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"position_accuracy" "position_accuracy" DEFAULT 'exact' NOT NULL,
	"address_text" text DEFAULT '' NOT NULL,
	"town" text DEFAULT '' NOT NULL,
	"town_ar" text,
	"phone" text,
	"whatsapp" text,
	"email" text,
	"website" text,
	"published" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"source_key" text,
	"source_url" text,
	"created_by" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "churches_source_key_unique" UNIQUE("source_key"),
	CONSTRAINT "churches_name" CHECK (coalesce("churches"."name_en", '') <> '' or coalesce("churches"."name_ar", '') <> ''),
	CONSTRAINT "churches_position" CHECK ("churches"."lat" between 33.0 and 34.8 and "churches"."lon" between 35.0 and 36.7),
	CONSTRAINT "churches_phone" CHECK ("churches"."phone" ~ '^[+]961[0-9]{7,8}$'),
	CONSTRAINT "churches_whatsapp" CHECK ("churches"."whatsapp" ~ '^[+]961[0-9]{7,8}$'),
	CONSTRAINT "churches_website" CHECK ("churches"."website" ~* '^https?://')
);
--> statement-breakpoint
CREATE TABLE "denominations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text,
	"name_en" text NOT NULL,
	"name_ar" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "denominations_code_unique" UNIQUE("code"),
	CONSTRAINT "denominations_names" CHECK ("denominations"."name_en" <> '' and "denominations"."name_ar" <> '')
);
--> statement-breakpoint
CREATE TABLE "groupings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "grouping_kind" NOT NULL,
	"name_en" text NOT NULL,
	"name_ar" text NOT NULL,
	"denomination_id" uuid NOT NULL,
	"is_unassigned" boolean DEFAULT false NOT NULL,
	"source_key" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "groupings_source_key_unique" UNIQUE("source_key"),
	CONSTRAINT "groupings_names" CHECK ("groupings"."name_en" <> '' and "groupings"."name_ar" <> '')
);
--> statement-breakpoint
CREATE TABLE "catalogue_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" bigint NOT NULL,
	"reference_revision" bigint NOT NULL,
	CONSTRAINT "catalogue_state_single_row" CHECK ("catalogue_state"."id")
);
--> statement-breakpoint
CREATE TABLE "change_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "change_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_email" text,
	"action" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid,
	"church_id" uuid,
	"name_en" text,
	"name_ar" text,
	"changed_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "church_revisions" (
	"church_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"revision" bigint PRIMARY KEY NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"church_id" uuid NOT NULL,
	"event_type" "event_type" NOT NULL,
	"title_en" text,
	"title_ar" text,
	"service_language" "service_language",
	"date" date NOT NULL,
	"start_time" time(0) NOT NULL,
	"duration_min" smallint NOT NULL,
	"note" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "events_duration" CHECK ("events"."duration_min" between 5 and 300)
);
--> statement-breakpoint
CREATE TABLE "exceptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rule_id" uuid NOT NULL,
	"date" date NOT NULL,
	"action" "exception_action" NOT NULL,
	"new_start_time" time(0),
	"note" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "exceptions_rule_date" UNIQUE("rule_id","date"),
	CONSTRAINT "exceptions_new_start_time" CHECK (("exceptions"."action" = 'move') = ("exceptions"."new_start_time" is not null))
);
--> statement-breakpoint
CREATE TABLE "rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"church_id" uuid NOT NULL,
	"event_type" "event_type" NOT NULL,
	"title_en" text,
	"title_ar" text,
	"weekdays" smallint[] NOT NULL,
	"start_time" time(0) NOT NULL,
	"duration_min" smallint NOT NULL,
	"service_language" "service_language" NOT NULL,
	"valid_from" date,
	"valid_until" date,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "rules_weekdays" CHECK (cardinality("rules"."weekdays") > 0 and "rules"."weekdays" <@ '{1,2,3,4,5,6,7}'),
	CONSTRAINT "rules_duration" CHECK ("rules"."duration_min" between 5 and 300),
	CONSTRAINT "rules_valid_range" CHECK ("rules"."valid_until" >= "rules"."valid_from")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"ip_hash" text NOT NULL,
	"kind" "sign_in_event_kind" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_groupings" (
	"staff_user_id" uuid NOT NULL,
	"grouping_id" uuid NOT NULL,
	CONSTRAINT "staff_groupings_staff_user_id_grouping_id_pk" PRIMARY KEY("staff_user_id","grouping_id")
);
--> statement-breakpoint
CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"status" "staff_status" DEFAULT 'invited' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_users_email_unique" UNIQUE("email"),
	CONSTRAINT "staff_users_email" CHECK ("staff_users"."email" = lower("staff_users"."email"))
);
--> statement-breakpoint
ALTER TABLE "churches" ADD CONSTRAINT "churches_grouping_id_groupings_id_fk" FOREIGN KEY ("grouping_id") REFERENCES "public"."groupings"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "churches" ADD CONSTRAINT "churches_created_by_staff_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."staff_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groupings" ADD CONSTRAINT "groupings_denomination_id_denominations_id_fk" FOREIGN KEY ("denomination_id") REFERENCES "public"."denominations"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exceptions" ADD CONSTRAINT "exceptions_rule_id_rules_id_fk" FOREIGN KEY ("rule_id") REFERENCES "public"."rules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_user_id_staff_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_groupings" ADD CONSTRAINT "staff_groupings_staff_user_id_staff_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_groupings" ADD CONSTRAINT "staff_groupings_grouping_id_groupings_id_fk" FOREIGN KEY ("grouping_id") REFERENCES "public"."groupings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "churches_grouping" ON "churches" USING btree ("grouping_id");--> statement-breakpoint
CREATE INDEX "groupings_denomination" ON "groupings" USING btree ("denomination_id");--> statement-breakpoint
CREATE UNIQUE INDEX "groupings_one_unassigned" ON "groupings" USING btree ("denomination_id") WHERE "groupings"."is_unassigned";--> statement-breakpoint
CREATE INDEX "change_log_record" ON "change_log" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "church_revisions_order" ON "church_revisions" USING btree ("revision","church_id");--> statement-breakpoint
CREATE INDEX "events_church" ON "events" USING btree ("church_id");--> statement-breakpoint
CREATE INDEX "rules_church" ON "rules" USING btree ("church_id");--> statement-breakpoint
CREATE INDEX "sessions_staff_user" ON "sessions" USING btree ("staff_user_id");--> statement-breakpoint
CREATE INDEX "sign_in_events_email" ON "sign_in_events" USING btree ("email","created_at");--> statement-breakpoint
INSERT INTO "revisions" ("revision") VALUES (0);--> statement-breakpoint
INSERT INTO "catalogue_state" ("revision", "reference_revision") VALUES (0, 0);
