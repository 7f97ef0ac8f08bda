import type { Category } from '@hiring/domain/roles';
import { boolean, index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { jobs } from './jobs';

/**
 * Changed only while the job's row is locked. A worker who applies leaves this table. A dismissed one stays,
 * so that they are not found again, but is no match and takes none of the 50 places.
 */
export const matches = pgTable(
  'matches',
  {
    id: uuid('id').notNull().defaultRandom(),
    jobId: uuid('job_id')
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    /** No foreign key: a worker's row is never deleted, and checking would lock fifty of them at each publish. */
    workerId: uuid('worker_id').notNull(),
    score: smallint('score').notNull(),
    near: boolean('near').notNull(),
    distanceKm: integer('distance_km'),
    /** Paise a month between the ask and the offer, either way. */
    payGap: integer('pay_gap').notNull(),
    dismissed: boolean('dismissed').notNull().default(false),
    createdAt: moment('created_at').notNull().default(now),
  },
  (row) => [primaryKey({ columns: [row.jobId, row.workerId] }), index('matches_worker').on(row.workerId)],
);

/** One row for each active job, so that a new worker finds the few lists that they can enter. */
export const matchBars = pgTable(
  'match_bars',
  {
    jobId: uuid('job_id')
      .primaryKey()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    category: text('category').$type<Category>().notNull(),
    cityId: text('city_id').notNull(),
    monthlyPay: integer('monthly_pay').notNull(),
    /** The rank that a newcomer must beat: 0 while the list has room. */
    bar: smallint('bar').notNull(),
  },
  (row) => [
    index('match_bars_near').on(row.category, row.cityId, row.bar),
    index('match_bars_far').on(row.category, row.bar),
  ],
);
