import * as z from 'zod/mini';

export const errorAnswer = z.object({
  code: z.string(),
  /** In the language of the request's Accept-Language header, as `fields` is. */
  message: z.string(),
  fields: z.optional(z.record(z.string(), z.string())),
});
export type ErrorAnswer = z.output<typeof errorAnswer>;
