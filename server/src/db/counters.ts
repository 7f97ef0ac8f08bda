import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { now, secondsFromNow } from './columns';
import { onlyRow, type Database } from './database';
import { counters } from './schema/counters';

export const DAY_SECONDS = 86_400;

export interface Usage {
  count: number;
  secondsLeft: number;
}

/** Counts one use in a window that opens at the first. The row stays locked until `tx` ends. */
export async function countUse(tx: Database, key: string, windowSeconds: number): Promise<Usage> {
  const lapsed = sql`(${counters.expiresAt} <= now() or ${counters.count} = 0)`;
  return onlyRow(
    await tx
      .insert(counters)
      .values({ key, count: 1, expiresAt: secondsFromNow(windowSeconds) })
      .onConflictDoUpdate({
        target: counters.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${counters.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${counters.expiresAt} end`,
        },
      })
      .returning({
        count: counters.count,
        secondsLeft: sql`round(extract(epoch from ${counters.expiresAt} - clock_timestamp()))`.mapWith(
          Number,
        ),
      }),
  );
}

export async function giveBackUses(tx: Database, keys: string[]): Promise<void> {
  await tx
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(and(inArray(counters.key, keys), gt(counters.count, 0)));
}

export async function isCounted(db: Database, key: string): Promise<boolean> {
  return (
    (await db.$count(
      counters,
      and(eq(counters.key, key), gt(counters.count, 0), gt(counters.expiresAt, now)),
    )) > 0
  );
}
