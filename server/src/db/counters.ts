import { and, eq, gt, sql } from 'drizzle-orm';
import { now, secondsFromNow } from './columns';
import type { Database } from './database';
import { jsonRows, prepared, preparedSql, value } from './prepared';
import { counters } from './schema/counters';

export const DAY_SECONDS = 86_400;

export interface Window {
  key: string;
  seconds: number;
}

export interface Usage {
  key: string;
  count: number;
  secondsLeft: number;
  /** Tells this window from a later one under the same key. */
  endsAt: string;
}

const lapsed = sql`(counters.expires_at <= now() or counters.count = 0)`;

// Counting and giving back both lock in key order, so that they never wait for each other.
const upsertCounts = preparedSql<Usage>(sql`
  insert into counters (key, count, expires_at)
  select key, 1, ${secondsFromNow(sql`seconds`)}
  from ${jsonRows('windows')} as windows (key text, seconds int) order by key
  on conflict (key) do update set
    count = case when ${lapsed} then 1 else counters.count + 1 end,
    expires_at = case when ${lapsed} then excluded.expires_at else counters.expires_at end
  returning key, count, expires_at::text as "endsAt",
    extract(epoch from expires_at - clock_timestamp())::int as "secondsLeft"`);

/** Counts one use in each window, which opens at its first. */
export function countUses(db: Database, windows: Window[]): Promise<Usage[]> {
  return upsertCounts(db, { windows: JSON.stringify(windows) });
}

const lowerCounts = preparedSql(sql`
  update counters set count = count - 1 where key in (
    select key from counters join ${jsonRows('uses')} as uses (key text, "endsAt" timestamptz) using (key)
    where count > 0 and expires_at = coalesce("endsAt", expires_at) order by key for update of counters)`);

/** A use with an `endsAt` goes back only to the window that counted it; one without, to the current window. */
export async function giveBackUses(db: Database, uses: { key: string; endsAt?: string }[]): Promise<void> {
  await lowerCounts(db, { uses: JSON.stringify(uses) });
}

const liveCounter = prepared((db) =>
  db
    .select({ key: counters.key })
    .from(counters)
    .where(and(eq(counters.key, value('key')), gt(counters.count, 0), gt(counters.expiresAt, now))),
);

export async function isCounted(db: Database, key: string): Promise<boolean> {
  return (await liveCounter(db, { key })).length > 0;
}
