import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { employers } from './employers';

/** The one live code of a number. Both are stored only as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text('phone_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  wrongTries: integer('wrong_tries').notNull().default(0),
  expiresAt: moment('expires_at').notNull(),
});

/** One device's stay. It ends, with all of its tokens, when this row goes. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    employerId: uuid('employer_id')
      .notNull()
      .references(() => employers.id, { onDelete: 'cascade' }),
    /** The refresh token that was used last; null before the first refresh. */
    usedHash: text('used_hash'),
    expiresAt: moment('expires_at').notNull(),
  },
  (table) => [index('sign_ins_employer').on(table.employerId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text('hash').primaryKey(),
    signInId: uuid('sign_in_id')
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The token that was exchanged for this one. */
    parentHash: text('parent_hash'),
    createdAt: moment('created_at').notNull().default(now),
  },
  (table) => [index('refresh_tokens_sign_in').on(table.signInId)],
);
