DROP INDEX "intros_one_open";--> statement-breakpoint
ALTER TABLE "intros" ADD COLUMN "withdrawn_by_id" uuid;--> statement-breakpoint
CREATE UNIQUE INDEX "intros_one_ask" ON "intros" USING btree ("introducer_id","person_a_id","person_b_id") WHERE status = 'requested';--> statement-breakpoint
CREATE UNIQUE INDEX "intros_one_open" ON "intros" USING btree ("introducer_id",least(person_a_id, person_b_id),greatest(person_a_id, person_b_id)) WHERE status in ('proposed', 'acceptedByA', 'acceptedByB');