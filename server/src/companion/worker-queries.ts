import { isDeepStrictEqual } from 'node:util';
import { monthlyPay } from '@hiring/domain/pay';
import type { Worker, WorkerProfile } from '@hiring/domain/schemas/worker';
import { searchKey } from '@hiring/domain/text';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { workers, type WorkerRow } from '../db/schema/workers';
import { recount } from '../market/summary-queries';
import { lockedWorker } from '../matching/locks';
import { moveReach } from '../matching/reach-queries';
import { workerChanged } from '../matching/worker-queries';
import { enqueue } from '../queue/task';
import { found, Refused } from '../refused';
import { fulfilVideoRequests } from '../videos/queries';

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

/** All that a score or a place on a list depends on. */
const MATCHED_ON = ['active', 'skills', 'cityId', 'lat', 'lng', 'monthlyPay'] as const;

const COLUMNS = valuesNamed(...(Object.keys(getTableColumns(workers)) as (keyof WorkerRow)[]));

const insertWorker = prepared((tx) =>
  tx.insert(workers).values(COLUMNS).onConflictDoNothing().returning({ id: workers.id }),
);

const updateWorker = prepared((tx) =>
  tx
    .update(workers)
    .set({ ...COLUMNS, id: undefined })
    .where(eq(workers.id, value('id'))),
);

/** Keeps the tables that matching and the market read in step with `workers`. */
async function reindex(tx: Database, before: WorkerRow[], after: WorkerRow[]): Promise<void> {
  await moveReach(tx, before, after);
  await recount(tx, before, after);
}

async function replaceWorker(tx: Database, before: WorkerRow, after: WorkerRow): Promise<void> {
  await updateWorker(tx, after);
  if (after.videoUrl !== null && after.videoUrl !== before.videoUrl) await fulfilVideoRequests(tx, after.id);
  if (MATCHED_ON.some((field) => !isDeepStrictEqual(after[field], before[field]))) {
    await enqueue(tx, workerChanged, { workerId: after.id });
  }
  await reindex(tx, [before], [after]);
}

/** Creates or replaces a worker. Their matches and scores follow from the queue. */
export function saveWorker(db: Database, worker: NewWorker): Promise<Worker> {
  const row = rowOf(worker);
  return inTransaction(db, async (tx) => {
    if ((await insertWorker(tx, row)).length > 0) {
      await enqueue(tx, workerChanged, { workerId: row.id });
      await reindex(tx, [], [row]);
    } else {
      const before = onlyRow(await lockedWorker(tx, { workerId: row.id }));
      // A save that was delayed on its way must not bring back a person who asked to be erased.
      if (before.erased) throw new Refused('worker_unavailable');
      await replaceWorker(tx, before, row);
    }
    return row;
  });
}

/** Blanks the person. Their applications stay in employers' lists, with the status and score they had. */
export function eraseWorker(db: Database, workerId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const before = found(await lockedWorker(tx, { workerId }));
    await replaceWorker(tx, before, { ...before, ...ERASED });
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
