DROP INDEX "questions_set_id_index";--> statement-breakpoint
DROP INDEX "questions_test_id_index";--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "fingerprint" text;--> statement-breakpoint
CREATE INDEX "questions_fingerprint_index" ON "questions" USING btree ("fingerprint") WHERE (fingerprint = imported_as) is not true;--> statement-breakpoint
CREATE INDEX "questions_set_id_index" ON "questions" USING btree ("set_id") WHERE set_id is not null;--> statement-breakpoint
CREATE INDEX "questions_test_id_index" ON "questions" USING btree ("test_id") WHERE test_id is not null;--> statement-breakpoint
-- An unfinished ranking may hold users that it has not reached, which a slice no longer expects. It starts afresh.
DELETE FROM "ranking_runs" WHERE NOT "finished";
