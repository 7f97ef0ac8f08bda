import type { PayUnit } from '@hiring/domain/pay';
import type { Category } from '@hiring/domain/roles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** An erased worker keeps a blank row, so that the applications that point to it stay whole. */
export const workers = pgTable('workers', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  /** Null once erased. */
  phone: text('phone'),
  cityId: text('city_id').notNull(),
  locality: text('locality').notNull(),
  lat: doublePrecision('lat').notNull(),
  lng: doublePrecision('lng').notNull(),
  skills: text('skills').array().$type<Category[]>().notNull(),
  experienceYears: doublePrecision('experience_years').notNull(),
  expectedPay: integer('expected_pay').notNull(),
  expectedPayUnit: text('expected_pay_unit').$type<PayUnit>().notNull(),
  /** In paise. The highest ask, ₹1,00,000 an hour, still fits 32 bits. */
  monthlyPay: integer('monthly_pay').notNull(),
  languages: text('languages').array().notNull(),
  videoUrl: text('video_url'),
  videoDurationSec: integer('video_duration_sec'),
  active: boolean('active').notNull(),
  erased: boolean('erased').notNull().default(false),
  sample: boolean('sample').notNull().default(false),
  /** The `searchKey` of the name and of the locality, on a line each. */
  searchText: text('search_text').notNull(),
});
export type WorkerRow = typeof workers.$inferSelect;

/**
 * Each active worker, once for every skill and every city that they are near: their own (`home`), and any
 * other whose centre is within 15 km. A score tier is one range of the primary key.
 */
export const workerReach = pgTable(
  'worker_reach',
  {
    skill: text('skill').$type<Category>().notNull(),
    cityId: text('city_id').notNull(),
    home: boolean('home').notNull(),
    monthlyPay: integer('monthly_pay').notNull(),
    workerId: uuid('worker_id').notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.skill, row.cityId, row.home, row.monthlyPay, row.workerId] }),
    index('worker_reach_worker').on(row.workerId),
  ],
);

/** How many active workers with a skill in a city ask each amount. */
export const askCounts = pgTable(
  'ask_counts',
  {
    skill: text('skill').$type<Category>().notNull(),
    cityId: text('city_id').notNull(),
    monthlyPay: integer('monthly_pay').notNull(),
    workers: integer('workers').notNull(),
  },
  (row) => [primaryKey({ columns: [row.skill, row.cityId, row.monthlyPay] })],
);

/** How many active workers live in each locality. `name` is the first spelling seen of `key`. */
export const localityCounts = pgTable(
  'locality_counts',
  {
    cityId: text('city_id').notNull(),
    key: text('key').notNull(),
    name: text('name').notNull(),
    workers: integer('workers').notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.cityId, row.key] }),
    index('locality_counts_common').on(row.cityId, sql`${row.workers} desc`, row.key),
  ],
);
