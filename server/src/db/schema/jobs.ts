import type { PayUnit } from '@hiring/domain/pay';
import type { Category, JobType } from '@hiring/domain/roles';
import type { JobStatus } from '@hiring/domain/status';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { employers } from './employers';

export const jobs = pgTable(
  'jobs',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    employerId: uuid('employer_id')
      .notNull()
      .references(() => employers.id, { onDelete: 'cascade' }),
    category: text('category').$type<Category>().notNull(),
    customRole: text('custom_role'),
    title: text('title').notNull(),
    headcount: integer('headcount').notNull(),
    jobType: text('job_type').$type<JobType>().notNull(),
    startDate: date('start_date').notNull(),
    endDate: date('end_date'),
    days: integer('days').array().notNull(),
    startTime: text('start_time').notNull(),
    endTime: text('end_time').notNull(),
    payAmount: integer('pay_amount').notNull(),
    payUnit: text('pay_unit').$type<PayUnit>().notNull(),
    cityId: text('city_id').notNull(),
    locality: text('locality').notNull(),
    description: text('description'),
    status: text('status').$type<JobStatus>().notNull().default('draft'),
    createdAt: moment('created_at').notNull().default(now),
    updatedAt: moment('updated_at').notNull().default(now),
  },
  (table) => [
    index('jobs_employer').on(table.employerId, table.status, table.createdAt, table.id),
    index('jobs_active')
      .on(table.createdAt, table.id)
      .where(sql`status = 'active'`),
    index('jobs_active_in_city')
      .on(table.cityId, table.createdAt, table.id)
      .where(sql`status = 'active'`),
  ],
);
export type JobRow = typeof jobs.$inferSelect;
