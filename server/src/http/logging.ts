import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

interface LoggedError {
  [key: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Drizzle's message lists the query's values, and PostgreSQL's `detail` and quotes repeat them. */
function withoutValues(error: Error & { code?: string }): LoggedError {
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  const source = (error instanceof DrizzleQueryError && error.cause) || error;
  const message = String(source.message)
    .replace(/: ".*/s, '')
    .replace(/\d{6,}/g, '…');
  return { type: source.name, code: (source as typeof error).code, message, stack: frames.join('\n') };
}

/** What the log keeps. A route's pattern stands for its address, whose query may hold a name or a number. */
export const serializers = {
  req: (request: FastifyRequest): { method: string; route: string | undefined } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: withoutValues,
};
