import { LIMITS } from '@hiring/domain/limits';
import { POINTS, type Offer } from '@hiring/domain/match-score';
import { monthlyPay } from '@hiring/domain/pay';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { preparedSql, value, type Prepared } from '../db/prepared';
import { workers } from '../db/schema/workers';
import { cityIdsAround } from './geography';
import type { RatedWorker } from './ranks';

export type MatchedJob = Offer & { id: string };
export type FoundWorker = RatedWorker & { id: string };

/** What `rate` reads of a worker. */
export const ratedColumns = {
  skills: workers.skills,
  cityId: workers.cityId,
  lat: workers.lat,
  lng: workers.lng,
  expectedPay: workers.expectedPay,
  expectedPayUnit: workers.expectedPayUnit,
};

const offer = sql`${value('offer')}::int`;
const cityId = sql`${value('cityId')}`;

/** Workers who are listed, were dismissed, have applied or have declined. */
const taken = sql`taken as materialized (
  select worker_id from matches where job_id = ${value('jobId')}
  union all select worker_id from applications where job_id = ${value('jobId')} and status <> 'invited'
  union all select unnest(${value('found')}::uuid[])
)`;

/** One score tier in one city: a range of the index, read outward from the offer. */
function tier(city: SQL, home: boolean, affordable: boolean): SQL {
  const points = (home ? POINTS.sameCity : POINTS.nearby) + (affordable ? POINTS.pay : 0);
  const direction = sql.raw(affordable ? 'desc' : 'asc');
  return sql`(
    select worker_id, ${sql.raw(String(points))} as points, abs(monthly_pay - ${offer}) as gap
    from worker_reach
    where skill = ${value('skill')} and city_id = ${city} and home = ${sql.raw(String(home))}
      and monthly_pay ${sql.raw(affordable ? '<=' : '>')} ${offer}
      and worker_id not in (select worker_id from taken)
    order by monthly_pay ${direction}, worker_id ${direction}
    limit ${sql.raw(String(LIMITS.matchesPerJob))}
  )`;
}

const nearTiers = sql`
  select worker_id from (
    ${tier(cityId, true, true)} union all ${tier(cityId, true, false)} union all
    ${tier(cityId, false, true)} union all ${tier(cityId, false, false)}
  ) tiers
  order by points desc, gap, worker_id`;

// The cities arrive in order, so PostgreSQL stops at the first ones that fill the places.
const farTier = (affordable: boolean): SQL => sql`
  select worker_id
  from unnest(${value('around')}::text[]) with ordinality as city (id, place)
  cross join lateral ${tier(sql`city.id`, true, affordable)} tier
  order by city.place, gap, worker_id`;

function search(tiers: SQL): Prepared<{ worker: FoundWorker }[]> {
  return preparedSql(
    sql`
    with ${taken}
    select ${jsonRow({ id: workers.id, ...ratedColumns })} as worker
    from workers where id = any(array(${tiers} limit ${value('places')}))`,
  );
}

/** Best first. By the time a far search runs, every near worker is taken or found. */
const SEARCHES = [search(nearTiers), search(farTier(true)), search(farTier(false))];

/**
 * The best workers who are free to become matches, for that many places: near ones by score and then pay
 * closest to the offer, then far ones by score and then nearest city.
 */
export async function findBestWorkers(db: Database, job: MatchedJob, places: number): Promise<FoundWorker[]> {
  const found: FoundWorker[] = [];
  for (const next of SEARCHES) {
    if (found.length >= places) break;
    const rows = await next(db, {
      jobId: job.id,
      skill: job.category,
      cityId: job.cityId,
      offer: monthlyPay(job.payAmount, job.payUnit),
      around: cityIdsAround(job.cityId),
      found: found.map(({ id }) => id),
      places: places - found.length,
    });
    found.push(...rows.map(({ worker }) => worker));
  }
  return found;
}
