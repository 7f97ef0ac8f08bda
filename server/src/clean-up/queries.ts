import { lt, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { SIGN_IN_SECONDS } from '../auth/sign-in-queries';
import { now, secondsFromNow } from '../db/columns';
import { DAY_SECONDS } from '../db/counters';
import type { Database } from '../db/database';
import { counters } from '../db/schema/counters';
import { notifications } from '../db/schema/notifications';
import { refreshTokens, signInCodes, signIns } from '../db/schema/sign-ins';

const NOTIFICATION_SECONDS = 90 * DAY_SECONDS;
const BATCH = 5000;

const EXPIRED: [PgTable, SQL][] = [
  [signInCodes, lt(signInCodes.expiresAt, now)],
  [counters, lt(counters.expiresAt, now)],
  [signIns, lt(signIns.expiresAt, now)],
  [refreshTokens, lt(refreshTokens.createdAt, secondsFromNow(-SIGN_IN_SECONDS))],
  [notifications, lt(notifications.createdAt, secondsFromNow(-NOTIFICATION_SECONDS))],
];

/** In short statements that skip locked rows, so that no request waits on it. */
export async function deleteExpired(db: Database): Promise<void> {
  for (const [table, isExpired] of EXPIRED) {
    const batch = sql`select ctid from ${table} where ${isExpired} limit ${BATCH} for update skip locked`;
    const deleteBatch = sql`delete from ${table} where ctid = any(array(${batch})) returning 1`;
    while ((await db.execute(deleteBatch)).rows.length === BATCH);
  }
}
