import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, now } from '../columns';

/** Made at the first sign-in. `name` and `city` are empty until the profile is saved. */
export const employers = pgTable('employers', {
  id: uuid('id').primaryKey().defaultRandom(),
  authUserId: uuid('auth_user_id').notNull().defaultRandom(),
  phone: text('phone').notNull().unique(),
  name: text('name').notNull().default(''),
  type: text('type').$type<'business' | 'household'>().notNull().default('business'),
  businessName: text('business_name'),
  city: text('city').notNull().default(''),
  notifyApplicants: boolean('notify_applicants').notNull().default(true),
  notifyMatches: boolean('notify_matches').notNull().default(true),
  createdAt: moment('created_at').notNull().default(now),
});
