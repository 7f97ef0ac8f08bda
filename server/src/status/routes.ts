import { about } from '@hiring/domain/schemas/about';
import * as z from 'zod/mini';
import type { Context } from '../context';
import { forAnyone, type Api } from '../http/api';
import { databaseAnswers } from './queries';

const health = z.object({ ok: z.boolean() });

export function statusRoutes(api: Api, { db, settings }: Context): void {
  api.get(
    '/health',
    { config: forAnyone, logLevel: 'warn', schema: { response: { 200: health, 503: health } } },
    async (_request, reply) => {
      const ok = await databaseAnswers(db);
      return reply
        .code(ok ? 200 : 503)
        .header('cache-control', 'no-store')
        .send({ ok });
    },
  );

  api.get('/about', { config: forAnyone, schema: { response: { 200: about } } }, () => ({
    mode: settings.mode,
  }));
}
