import * as z from 'zod/mini';
import { CHANNELS, OUTCOMES } from '../contact';
import { id } from './fields';

const channel = z.enum(CHANNELS);
const outcome = z.enum(OUTCOMES);

export const contactRecord = z.object({
  id,
  workerId: id,
  channel,
  at: z.optional(z.iso.datetime({ offset: true })),
  outcome: z.nullish(outcome),
});
export type ContactRecord = z.output<typeof contactRecord>;

/** One attempt: the dialler or a chat was opened. Only the employer's own `outcome` says more. */
export const contact = z.object({ id: z.string(), channel, at: z.string(), outcome: z.nullable(outcome) });
export type Contact = z.output<typeof contact>;
