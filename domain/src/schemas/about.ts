import * as z from 'zod/mini';

/** What kind of server this is. Only `production` holds real workers. */
export const about = z.object({ mode: z.enum(['production', 'demo', 'test']) });
export type About = z.output<typeof about>;
