import type { Channel, Outcome } from '@hiring/domain/contact';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../columns';
import { jobs } from './jobs';
import { workers } from './workers';

export const contacts = pgTable(
  'contacts',
  {
    /** Made by the phone, so it is unique only within its job. */
    id: uuid('id').notNull(),
    jobId: uuid('job_id')
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    workerId: uuid('worker_id')
      .notNull()
      .references(() => workers.id),
    channel: text('channel').$type<Channel>().notNull(),
    outcome: text('outcome').$type<Outcome>(),
    at: moment('at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.id] }),
    index('contacts_job_worker').on(table.jobId, table.workerId, table.at, table.id),
  ],
);
