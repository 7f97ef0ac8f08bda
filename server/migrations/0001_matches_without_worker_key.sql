ALTER TABLE "matches" DROP CONSTRAINT "matches_worker_id_workers_id_fk";
