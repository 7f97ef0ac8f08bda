import { monthlyPay } from '@hiring/domain/pay';
import type { Worker, WorkerProfile } from '@hiring/domain/schemas/worker';
import { searchKey } from '@hiring/domain/text';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../db/database';
import { videoRequests } from '../db/schema/video-requests';
import { workerReach, workers, type WorkerRow } from '../db/schema/workers';
import { recount } from '../market/summary-queries';
import { nearbyCityIds } from '../matching/geography';
import { lockJobs } from '../matching/list-queries';
import { workerChanged } from '../matching/worker-queries';
import { notify } from '../notifications/notify';
import { enqueue } from '../queue/task';
import { found, Refused } from '../refused';

export interface NewWorker extends WorkerProfile {
  id: string;
  /** Made up, for the demo, tests or benchmarks. */
  sample?: boolean;
}

const ERASED = {
  name: '',
  phone: null,
  cityId: '',
  locality: '',
  lat: 0,
  lng: 0,
  skills: [],
  experienceYears: 0,
  expectedPay: 0,
  expectedPayUnit: 'month',
  monthlyPay: 0,
  languages: [],
  videoUrl: null,
  videoDurationSec: null,
  active: false,
  erased: true,
  searchText: '',
} satisfies Partial<WorkerRow>;

function rowOf(worker: NewWorker): WorkerRow {
  return {
    ...worker,
    monthlyPay: monthlyPay(worker.expectedPay, worker.expectedPayUnit),
    erased: false,
    sample: worker.sample ?? false,
    searchText: `${searchKey(worker.name)}\n${searchKey(worker.locality)}`,
  };
}

/** Keeps the tables that matching and the market read in step with `workers`. */
async function reindex(tx: Database, before: WorkerRow[], after: WorkerRow[]): Promise<void> {
  for (const { id } of before) await tx.delete(workerReach).where(eq(workerReach.workerId, id));
  const reach = after
    .filter(({ active }) => active)
    .flatMap((worker) =>
      [worker.cityId, ...nearbyCityIds(worker)].flatMap((cityId) =>
        worker.skills.map((skill) => ({
          skill,
          city_id: cityId,
          home: cityId === worker.cityId,
          monthly_pay: worker.monthlyPay,
          worker_id: worker.id,
        })),
      ),
    );
  await tx.execute(sql`
    insert into worker_reach
    select * from json_populate_recordset(null::worker_reach, ${JSON.stringify(reach)}::text::json)`);
  await recount(tx, before, after);
}

function lockWorker(tx: Database, id: string): Promise<WorkerRow[]> {
  return tx.select().from(workers).where(eq(workers.id, id)).for('no key update');
}

async function fulfilVideoRequests(tx: Database, workerId: string): Promise<void> {
  const isPending = and(eq(videoRequests.workerId, workerId), eq(videoRequests.status, 'pending'));
  const pending = await tx.select({ jobId: videoRequests.jobId }).from(videoRequests).where(isPending);
  if (pending.length === 0) return;
  await lockJobs(
    tx,
    pending.map(({ jobId }) => jobId),
  );
  const fulfilled = await tx
    .update(videoRequests)
    .set({ status: 'fulfilled' })
    .where(isPending)
    .returning({ employerId: videoRequests.employerId, jobId: videoRequests.jobId });
  // An employer who asked again after a week, for the same job, hears once.
  const askers = new Map(fulfilled.map((request) => [request.jobId, request]));
  await notify(
    tx,
    [...askers.values()].map((request) => ({ ...request, workerId, kind: 'video_ready' })),
  );
}

/** Creates or replaces a worker. Their matches and scores follow from the queue. */
export function saveWorker(db: Database, worker: NewWorker): Promise<Worker> {
  const row = rowOf(worker);
  return inTransaction(db, async (tx) => {
    const created = await tx.insert(workers).values(row).onConflictDoNothing().returning({ id: workers.id });
    const before = created.length > 0 ? [] : await lockWorker(tx, row.id);
    for (const old of before) {
      // A save that was delayed on its way must not bring back a person who asked to be erased.
      if (old.erased) throw new Refused('worker_unavailable');
      await tx.update(workers).set(row).where(eq(workers.id, row.id));
      if (row.videoUrl !== null && row.videoUrl !== old.videoUrl) await fulfilVideoRequests(tx, row.id);
    }
    await enqueue(tx, workerChanged, { workerId: row.id });
    await reindex(tx, before, [row]);
    return row;
  });
}

/** Blanks the person. Their applications stay in employers' lists, with the status and score they had. */
export function eraseWorker(db: Database, id: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const before = found(await lockWorker(tx, id));
    await tx.update(workers).set(ERASED).where(eq(workers.id, id));
    await enqueue(tx, workerChanged, { workerId: id });
    await reindex(tx, [before], []);
  });
}

const LOAD_BATCH = 5000;

/** Adds new workers in bulk, a batch to a transaction. Jobs that are already active are not rematched. */
export async function loadWorkers(db: Database, newWorkers: NewWorker[]): Promise<void> {
  const columns = Object.entries(getTableColumns(workers)) as [keyof WorkerRow, { name: string }][];
  for (let from = 0; from < newWorkers.length; from += LOAD_BATCH) {
    const rows = newWorkers.slice(from, from + LOAD_BATCH).map(rowOf);
    const records = rows.map((row) => Object.fromEntries(columns.map(([key, { name }]) => [name, row[key]])));
    await inTransaction(db, async (tx) => {
      await tx.execute(sql`
        insert into workers
        select * from json_populate_recordset(null::workers, ${JSON.stringify(records)}::text::json)`);
      await reindex(tx, [], rows);
    });
  }
}
