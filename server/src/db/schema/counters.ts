import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../columns';

/** Limits that hold across servers. A key is a keyed hash, so it names no number, address or account. */
export const counters = pgTable('counters', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: moment('expires_at').notNull(),
});
