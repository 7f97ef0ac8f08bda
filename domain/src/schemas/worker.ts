import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { category, cityId, line, mobile, paise, payUnit, requiredLine } from './fields';

const between = (min: number, max: number): z.ZodMiniNumber<number> =>
  z.number().check(z.minimum(min), z.maximum(max));

/** A profile as the worker app writes it. */
export const workerProfile = z.object({
  name: requiredLine(LIMITS.name, 'required', 'name_too_long'),
  phone: mobile,
  cityId,
  locality: line(LIMITS.locality, 'locality_too_long'),
  lat: between(-90, 90),
  lng: between(-180, 180),
  skills: z.array(category).check(
    z.maxLength(50),
    z.overwrite<z.output<typeof category>[]>((skills) => [...new Set(skills)]),
  ),
  experienceYears: between(0, 80),
  expectedPay: paise,
  expectedPayUnit: payUnit,
  languages: z.array(requiredLine(40, 'required', 'invalid')).check(z.maxLength(12)),
  videoUrl: z._default(
    z.nullable(z.url({ protocol: /^https?$/ }).check(z.regex(/^[\x21-\x7e]{1,1000}$/))),
    null,
  ),
  videoDurationSec: z._default(z.nullable(z.int().check(z.minimum(0), z.maximum(3600))), null),
  active: z._default(z.boolean(), true),
});
export type WorkerProfile = z.output<typeof workerProfile>;

/** A worker as an employer sees them: never with coordinates. An erased worker's details are blank. */
export const worker = z.object({
  id: z.string(),
  name: z.string(),
  cityId: z.string(),
  locality: z.string(),
  skills: z.array(category),
  experienceYears: z.number(),
  expectedPay: z.number(),
  expectedPayUnit: payUnit,
  languages: z.array(z.string()),
  videoUrl: z.nullable(z.string()),
  videoDurationSec: z.nullable(z.number()),
  active: z.boolean(),
  erased: z.boolean(),
});
export type Worker = z.output<typeof worker>;

/** `phone` is null when this employer may not have it. */
export const workerWithPhone = z.extend(worker, { phone: z.nullable(z.string()) });
export type WorkerWithPhone = z.output<typeof workerWithPhone>;

export const reachShape = { near: z.boolean(), distanceKm: z.nullable(z.number()) };
