import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { employers } from './employers';
import { jobs } from './jobs';
import { workers } from './workers';

export const videoRequests = pgTable(
  'video_requests',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    employerId: uuid('employer_id')
      .notNull()
      .references(() => employers.id, { onDelete: 'cascade' }),
    workerId: uuid('worker_id')
      .notNull()
      .references(() => workers.id),
    jobId: uuid('job_id')
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    status: text('status').$type<'pending' | 'fulfilled'>().notNull().default('pending'),
    createdAt: moment('created_at').notNull().default(now),
  },
  (table) => [
    index('video_requests_employer_worker').on(table.employerId, table.workerId, table.createdAt),
    index('video_requests_worker').on(table.workerId),
    index('video_requests_job').on(table.jobId),
  ],
);
