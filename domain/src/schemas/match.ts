import * as z from 'zod/mini';
import { id } from './fields';
import { pageOf } from './page';
import { reachShape, worker } from './worker';

const match = z.object({
  id: z.string(),
  jobId: z.string(),
  workerId: z.string(),
  score: z.number(),
  createdAt: z.string(),
  dismissed: z.boolean(),
  ...reachShape,
  invited: z.boolean(),
  worker,
});
export type Match = z.output<typeof match>;

export const matchesPage = pageOf(match);
export type MatchesPage = z.output<typeof matchesPage>;

export const workerChoice = z.object({ workerId: id });
