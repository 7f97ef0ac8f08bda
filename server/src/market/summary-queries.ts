import { searchKey } from '@hiring/domain/text';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { WorkerRow } from '../db/schema/workers';

type Counted = Pick<WorkerRow, 'active' | 'skills' | 'cityId' | 'monthlyPay' | 'locality'>;

const json = (rows: object[]): SQL => sql`json_to_recordset(${JSON.stringify(rows)}::text::json)`;

/**
 * Moves the counts behind pay guidance and locality suggestions from old profiles to new ones. Rows are
 * written in key order, so that two saves never wait for each other.
 */
export async function recount(tx: Database, before: Counted[], after: Counted[]): Promise<void> {
  const moves = [
    ...before.map((worker) => ({ worker, step: -1 })),
    ...after.map((worker) => ({ worker, step: 1 })),
  ].filter(({ worker }) => worker.active);
  const asks = moves.flatMap(({ worker, step }) =>
    worker.skills.map((skill) => ({ skill, city_id: worker.cityId, monthly_pay: worker.monthlyPay, step })),
  );
  const places = moves
    .filter(({ worker }) => worker.locality !== '')
    .map(({ worker: { cityId, locality }, step }) => ({
      city_id: cityId,
      key: searchKey(locality),
      name: locality,
      step,
    }));
  const askMoves = sql`${json(asks)} as move (skill text, city_id text, monthly_pay int, step int)`;
  const placeMoves = sql`${json(places)} as move (city_id text, key text, name text, step int)`;

  await tx.execute(sql`
    insert into ask_counts (skill, city_id, monthly_pay, workers)
    select skill, city_id, monthly_pay, sum(step) from ${askMoves}
    group by 1, 2, 3 having sum(step) <> 0 order by 1, 2, 3
    on conflict (skill, city_id, monthly_pay) do update set workers = ask_counts.workers + excluded.workers`);
  await tx.execute(sql`
    insert into locality_counts (city_id, key, name, workers)
    select city_id, key, min(name collate "C"), sum(step) from ${placeMoves}
    group by 1, 2 having sum(step) <> 0 order by 1, 2
    on conflict (city_id, key) do update set workers = locality_counts.workers + excluded.workers`);
  if (before.length === 0) return;

  await tx.execute(sql`
    delete from ask_counts
    where workers = 0 and (skill, city_id, monthly_pay) in (select skill, city_id, monthly_pay from ${askMoves})`);
  await tx.execute(sql`
    delete from locality_counts where workers = 0 and (city_id, key) in (select city_id, key from ${placeMoves})`);
}
