import type { Language } from '@hiring/domain/language';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';
import { employers } from './employers';
import { signIns } from './sign-ins';

/** A token goes with the sign-in that registered it, so a signed-out phone hears nothing more. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    token: text('token').notNull().unique(),
    employerId: uuid('employer_id')
      .notNull()
      .references(() => employers.id, { onDelete: 'cascade' }),
    signInId: uuid('sign_in_id')
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    platform: text('platform').$type<'ios' | 'android'>().notNull(),
    language: text('language').$type<Language>().notNull(),
    registeredAt: moment('registered_at').notNull().default(now),
  },
  (table) => [
    index('push_tokens_employer').on(table.employerId),
    index('push_tokens_sign_in').on(table.signInId),
  ],
);
