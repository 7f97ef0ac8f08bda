import type { ApplicationStatus, Decision } from '@hiring/domain/status';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { jobs } from './jobs';
import { workers } from './workers';

/** An invite or an application. A worker is an applicant from the moment `appliedAt` is set. */
export const applications = pgTable(
  'applications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null once the employer has deleted their account. */
    jobId: uuid('job_id').references(() => jobs.id, { onDelete: 'set null' }),
    workerId: uuid('worker_id')
      .notNull()
      .references(() => workers.id),
    source: text('source').$type<'applied' | 'invited'>().notNull(),
    status: text('status').$type<ApplicationStatus>().notNull(),
    previousStatus: text('previous_status').$type<Decision>(),
    matchScore: integer('match_score').notNull(),
    wasMatch: boolean('was_match').notNull().default(false),
    seenByEmployer: boolean('seen_by_employer').notNull().default(false),
    note: text('note'),
    createdAt: moment('created_at').notNull().default(now),
    appliedAt: moment('applied_at'),
  },
  (table) => [
    uniqueIndex('applications_job_worker').on(table.jobId, table.workerId),
    index('applications_worker').on(table.workerId),
    // The two sorts that need no worker, read backwards, with the withdrawn last.
    index('applications_best')
      .on(table.jobId, sql`(status <> 'withdrawn')`, table.matchScore, table.appliedAt, table.id)
      .where(sql`applied_at is not null`),
    index('applications_newest')
      .on(table.jobId, sql`(status <> 'withdrawn')`, table.appliedAt, table.id)
      .where(sql`applied_at is not null`),
    // Holds all that the counts read, so that they need not visit the table.
    index('applications_counts')
      .on(table.jobId, table.status, table.seenByEmployer, table.matchScore, table.source, table.wasMatch)
      .where(sql`applied_at is not null`),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;
