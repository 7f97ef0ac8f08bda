import { searchKey } from '@hiring/domain/text';
import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { jsonRows, preparedSql } from '../db/prepared';
import type { WorkerRow } from '../db/schema/workers';

type Counted = Pick<WorkerRow, 'active' | 'skills' | 'cityId' | 'monthlyPay' | 'locality'>;

const askMoves = sql`${jsonRows('asks')} as move (skill text, city_id text, monthly_pay int, step int)`;
const placeMoves = sql`${jsonRows('places')} as move (city_id text, key text, name text, step int)`;

const moveCounts = preparedSql<{ emptied: boolean }>(sql`
  with asks as (
    insert into ask_counts (skill, city_id, monthly_pay, workers)
    select skill, city_id, monthly_pay, sum(step) from ${askMoves}
    group by 1, 2, 3 having sum(step) <> 0 order by 1, 2, 3
    on conflict (skill, city_id, monthly_pay) do update set workers = ask_counts.workers + excluded.workers
    returning workers
  ), places as (
    insert into locality_counts (city_id, key, name, workers)
    select city_id, key, min(name collate "C"), sum(step) from ${placeMoves}
    group by 1, 2 having sum(step) <> 0 order by 1, 2
    on conflict (city_id, key) do update set workers = locality_counts.workers + excluded.workers
    returning workers
  )
  select min(workers) = 0 as emptied from (table asks union all table places) moved`);

const deleteEmptied = preparedSql(sql`
  with asks as (
    delete from ask_counts
    where workers = 0 and (skill, city_id, monthly_pay) in (select skill, city_id, monthly_pay from ${askMoves})
  )
  delete from locality_counts where workers = 0 and (city_id, key) in (select city_id, key from ${placeMoves})`);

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
  const values = { asks: JSON.stringify(asks), places: JSON.stringify(places) };
  if (onlyRow(await moveCounts(tx, values)).emptied) await deleteEmptied(tx, values);
}
