DROP INDEX "members_available";--> statement-breakpoint
DROP INDEX "entitlements_ends_at_index";--> statement-breakpoint
DROP INDEX "members_search";--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "premium_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "premium_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "search" "tsvector" DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE "members" SET
	("premium_since", "premium_until") = (SELECT "started_at", "ends_at" FROM "entitlements" WHERE "member_id" = "members"."id"),
	"search" = coalesce((
		SELECT string_agg(format('%L:1%s', translate("weight", 'ABCD', 'dwno') || "every"."lexeme", CASE WHEN "weight" = ANY ("open"."weights") THEN 'A' ELSE 'B' END), ' ')
		FROM unnest("search_for_connections") "every"
		LEFT JOIN unnest("search_for_members") "open" USING ("lexeme"), unnest("every"."weights") "weight"
	), '')::tsvector;--> statement-breakpoint
CREATE INDEX "members_premium_by_name" ON "members" USING btree ("name","id","premium_until","available_until") WHERE listed and premium_until is not null;--> statement-breakpoint
CREATE INDEX "members_available_by_name" ON "members" USING btree ("name","id","available_until","premium_until") WHERE listed and available_until is not null;--> statement-breakpoint
CREATE INDEX "members_search" ON "members" USING gin ("search") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "members_premium_search" ON "members" USING gin ("search") WITH (fastupdate=false) WHERE premium_until is not null;--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "search_for_members";--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "search_for_connections";--> statement-breakpoint
ALTER TABLE "entitlements" DROP COLUMN "started_at";--> statement-breakpoint
ALTER TABLE "entitlements" DROP COLUMN "ends_at";