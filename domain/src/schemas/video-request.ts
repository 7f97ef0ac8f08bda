import * as z from 'zod/mini';
import { id } from './fields';

export const newVideoRequest = z.object({ jobId: id, workerId: id });

export const videoRequest = z.object({
  id: z.string(),
  employerId: z.string(),
  workerId: z.string(),
  jobId: z.string(),
  status: z.enum(['pending', 'fulfilled']),
  createdAt: z.string(),
});
export type VideoRequest = z.output<typeof videoRequest>;
