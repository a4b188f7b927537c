CREATE TYPE "public"."traffic_period" AS ENUM('night', 'weekday_morning', 'weekday_midday', 'weekday_afternoon', 'evening', 'weekend_daytime');--> statement-breakpoint
CREATE TABLE "road_speeds" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "road_speeds_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"way_id" bigint NOT NULL,
	"is_forward" boolean NOT NULL,
	"speed_kmh" real NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "road_speeds_speed" CHECK ("road_speeds"."speed_kmh" >= 0)
);
--> statement-breakpoint
CREATE TABLE "speed_corrections" (
	"period" "traffic_period" NOT NULL,
	"way_id" bigint NOT NULL,
	"factor" real NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "speed_corrections_period_way_id_pk" PRIMARY KEY("period","way_id"),
	CONSTRAINT "speed_corrections_factor" CHECK ("speed_corrections"."factor" > 0)
);
--> statement-breakpoint
CREATE INDEX "road_speeds_observed_at" ON "road_speeds" USING btree ("observed_at");