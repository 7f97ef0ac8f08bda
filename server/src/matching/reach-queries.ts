import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { preparedSql, value } from '../db/prepared';
import type { WorkerRow } from '../db/schema/workers';
import { nearbyCityIds } from './geography';

function reachOf(worker: WorkerRow): object[] {
  if (!worker.active) return [];
  return [worker.cityId, ...nearbyCityIds(worker)].flatMap((cityId) =>
    worker.skills.map((skill) => ({
      skill,
      city_id: cityId,
      home: cityId === worker.cityId,
      monthly_pay: worker.monthlyPay,
      worker_id: worker.id,
    })),
  );
}

// Rows that stay as they are cost no write.
const replaceReach = preparedSql(sql`
  with wanted as (
    select * from json_populate_recordset(null::worker_reach, ${value('rows')}::text::json)
  ), dropped as (
    delete from worker_reach where worker_id = any(${value('workerIds')})
      and (skill, city_id, home, monthly_pay, worker_id) not in (table wanted)
  )
  insert into worker_reach table wanted on conflict do nothing`);

/** Files workers under the skills and cities of their new profiles, in place of their old ones. */
export async function moveReach(tx: Database, before: WorkerRow[], after: WorkerRow[]): Promise<void> {
  await replaceReach(tx, {
    workerIds: before.map(({ id }) => id),
    rows: JSON.stringify(after.flatMap(reachOf)),
  });
}
