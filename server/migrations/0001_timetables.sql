CREATE TYPE "public"."easter_calendar" AS ENUM('western', 'julian');--> statement-breakpoint
CREATE TYPE "public"."report_topic" AS ENUM('time', 'position', 'contact');--> statement-breakpoint
CREATE TYPE "public"."override_level" AS ENUM('none', 'season', 'feast');--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"church_id" uuid NOT NULL,
	"topic" "report_topic" NOT NULL,
	"message" text NOT NULL,
	"resolved_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"church_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"note_en" text,
	"note_ar" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "closures_range" CHECK ("closures"."end_date" >= "closures"."start_date")
);
--> statement-breakpoint
ALTER TABLE "churches" ADD COLUMN "times_confirmed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "denominations" ADD COLUMN "easter_calendar" "easter_calendar" DEFAULT 'western' NOT NULL;--> statement-breakpoint
ALTER TABLE "denominations" ADD COLUMN "christmas_month" smallint DEFAULT 12 NOT NULL;--> statement-breakpoint
ALTER TABLE "denominations" ADD COLUMN "christmas_day" smallint DEFAULT 25 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "override_level" "override_level" DEFAULT 'none' NOT NULL;--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "weeks_of_month" smallint[];--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "day_of_month" smallint;--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "season" jsonb;--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "note_en" text;--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "note_ar" text;--> statement-breakpoint
ALTER TABLE "rules" ADD COLUMN "override_level" "override_level" DEFAULT 'none' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_church_id_churches_id_fk" FOREIGN KEY ("church_id") REFERENCES "public"."churches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_church" ON "reports" USING btree ("church_id","created_at");--> statement-breakpoint
CREATE INDEX "closures_church" ON "closures" USING btree ("church_id");--> statement-breakpoint
ALTER TABLE "denominations" ADD CONSTRAINT "denominations_christmas" CHECK ("denominations"."christmas_month" between 1 and 12 and "denominations"."christmas_day" between 1 and 31);--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_weeks_of_month" CHECK (cardinality("rules"."weeks_of_month") > 0 and "rules"."weeks_of_month" <@ '{-1,1,2,3,4,5}');--> statement-breakpoint
ALTER TABLE "rules" ADD CONSTRAINT "rules_day_of_month" CHECK ("rules"."day_of_month" between 1 and 31);