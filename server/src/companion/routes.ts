import { inbox, listedJobsPage, listedJobsQuery, ownApplication } from '@hiring/domain/schemas/companion';
import { workerChoice } from '@hiring/domain/schemas/match';
import { worker, workerProfile } from '@hiring/domain/schemas/worker';
import type { Context } from '../context';
import { forCompanion, idParams, jobWorkerParams, noContent, type Api } from '../http/api';
import { Refused } from '../refused';
import { applyToJob, withdraw } from './application-queries';
import { listActiveJobs, readInbox } from './listing-queries';
import { eraseWorker, saveWorker } from './worker-queries';

export function companionRoutes(api: Api, { db, settings }: Context): void {
  api.put(
    '/companion/workers/:id',
    { config: forCompanion, schema: { params: idParams, body: workerProfile, response: { 200: worker } } },
    async ({ params, body }) => {
      if (settings.mode === 'production' && body.videoUrl !== null && !/^https:\/\//i.test(body.videoUrl)) {
        throw new Refused('invalid', { fields: { videoUrl: 'video_not_https' } });
      }
      return saveWorker(db, { ...body, id: params.id });
    },
  );

  api.delete(
    '/companion/workers/:id',
    { config: forCompanion, schema: { params: idParams, response: noContent } },
    async ({ params }, reply) => {
      await eraseWorker(db, params.id);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/companion/workers/:id/inbox',
    { config: forCompanion, schema: { params: idParams, response: { 200: inbox } } },
    ({ params }) => readInbox(db, params.id),
  );

  api.get(
    '/companion/jobs',
    { config: forCompanion, schema: { querystring: listedJobsQuery, response: { 200: listedJobsPage } } },
    ({ query }) => listActiveJobs(db, query),
  );

  api.post(
    '/companion/jobs/:id/applications',
    {
      config: forCompanion,
      schema: { params: idParams, body: workerChoice, response: { 200: ownApplication } },
    },
    ({ params, body }) => applyToJob(db, params.id, body.workerId),
  );

  api.delete(
    '/companion/jobs/:id/applications/:workerId',
    { config: forCompanion, schema: { params: jobWorkerParams, response: noContent } },
    async ({ params }, reply) => {
      await withdraw(db, params.id, params.workerId);
      return reply.code(204).send(null);
    },
  );
}
