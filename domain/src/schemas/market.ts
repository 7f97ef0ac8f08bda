import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { category, cityId, line } from './fields';

export const payAsksQuery = z.object({ category, cityId });

/**
 * What active workers with one skill in one city ask, in paise a month. Entry k - 1 of `percentiles` is the
 * ceil(k × workers / 100)-th lowest ask, so the app can place any offer without asking again. It is empty
 * under 10 workers.
 */
export const payAsks = z.object({ workers: z.number(), percentiles: z.array(z.number()) });
export type PayAsks = z.output<typeof payAsks>;

export const localitiesQuery = z.object({ cityId, q: z.optional(line(LIMITS.search, 'search_too_long')) });

/** At most 20: the employer's own earlier localities, then those most common among the city's workers. */
export const localities = z.object({ items: z.array(z.object({ name: z.string(), own: z.boolean() })) });
export type Localities = z.output<typeof localities>;
