import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { id } from '@hiring/domain/schemas/fields';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { OwnJob } from '../jobs/queries';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

type Access = 'public' | 'employer' | 'companion';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start while a route leaves this out. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on routes with `employer` access. */
    employerId: string;
    signInId: string;
  }
}

export const forAnyone = { access: 'public' } as const;
export const forEmployer = { access: 'employer' } as const;
export const forCompanion = { access: 'companion' } as const;

export const idParams = z.object({ id });
export const jobWorkerParams = z.object({ id, workerId: id });

/** The response of a route that has nothing to say: `reply.code(204).send(null)`. */
export const noContent = { 204: z.null() };

/** The job that a route under `/jobs/:id` is about, tied to the employer who asks. */
export function ownJobOf({ employerId, params }: { employerId: string; params: { id: string } }): OwnJob {
  return { employerId, jobId: params.id };
}
