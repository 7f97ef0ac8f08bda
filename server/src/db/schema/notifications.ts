import type { Notification } from '@hiring/domain/schemas/notification';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { employers } from './employers';
import { jobs } from './jobs';
import { workers } from './workers';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    employerId: uuid('employer_id')
      .notNull()
      .references(() => employers.id, { onDelete: 'cascade' }),
    kind: text('kind').$type<Notification['kind']>().notNull(),
    jobId: uuid('job_id')
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    workerId: uuid('worker_id')
      .notNull()
      .references(() => workers.id),
    read: boolean('read').notNull().default(false),
    awaitsPush: boolean('awaits_push').notNull().default(false),
    pushedAt: moment('pushed_at'),
    createdAt: moment('created_at').notNull().default(now),
  },
  (table) => [
    index('notifications_employer').on(table.employerId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.employerId)
      .where(sql`not read`),
    index('notifications_job').on(table.jobId, table.kind, table.awaitsPush, table.pushedAt),
    index('notifications_age').on(table.createdAt),
  ],
);
