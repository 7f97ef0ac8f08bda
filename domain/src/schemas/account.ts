import * as z from 'zod/mini';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { cityId, emptyAsNull, line, requiredLine } from './fields';

const employerType = z.enum(['business', 'household']);

export const profile = z.object({
  name: requiredLine(LIMITS.name, 'name_required', 'name_too_long'),
  type: employerType,
  businessName: emptyAsNull(line(LIMITS.name, 'name_too_long')),
  city: cityId,
});
export type Profile = z.output<typeof profile>;

export const accountChange = z.partial(
  z.extend(profile, { notifyApplicants: z.boolean(), notifyMatches: z.boolean() }),
);
export type AccountChange = z.output<typeof accountChange>;

export const pushToken = z.string().check(z.regex(/^[\x21-\x7e]{1,512}$/));
export const pushRegistration = z.object({
  token: pushToken,
  platform: z.enum(['ios', 'android']),
  /** The language in which this device reads pushes. */
  language: z._default(z.enum(LANGUAGES), 'en'),
});
export type PushRegistration = z.output<typeof pushRegistration>;

/** `name` and `city` are empty, and `isNew` is true, until the profile is saved. */
export const employer = z.object({
  id: z.string(),
  authUserId: z.string(),
  phone: z.string(),
  name: z.string(),
  type: employerType,
  businessName: z.nullable(z.string()),
  city: z.string(),
  isNew: z.boolean(),
  createdAt: z.string(),
  pushTokens: z.array(z.string()),
  notifyApplicants: z.boolean(),
  notifyMatches: z.boolean(),
});
export type Employer = z.output<typeof employer>;
