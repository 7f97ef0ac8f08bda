import { sql, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A point in time, read as the ISO text that the API carries. Whole milliseconds keep cursors exact. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The database's clock, which all servers share. */
export const now = sql`now()`;

export function secondsFromNow(seconds: number | SQL): SQL {
  return sql`(now() + make_interval(secs => ${seconds}))`;
}
