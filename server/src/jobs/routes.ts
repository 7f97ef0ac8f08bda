import { job, jobChange, jobsPage, jobsQuery, newJob } from '@hiring/domain/schemas/job';
import type { Context } from '../context';
import { forEmployer, idParams, noContent, ownJobOf, type Api } from '../http/api';
import { changeJob, deleteDraft, publishJob, saveDraft } from './posting-queries';
import { listJobs, readJob } from './queries';

export function jobRoutes(api: Api, { db }: Context): void {
  api.get(
    '/jobs',
    { config: forEmployer, schema: { querystring: jobsQuery, response: { 200: jobsPage } } },
    ({ employerId, query }) => listJobs(db, employerId, query),
  );

  api.post(
    '/jobs',
    { config: forEmployer, schema: { body: newJob, response: { 200: job } } },
    ({ employerId, body }) => saveDraft(db, employerId, body),
  );

  api.get(
    '/jobs/:id',
    { config: forEmployer, schema: { params: idParams, response: { 200: job } } },
    (request) => readJob(db, ownJobOf(request)),
  );

  api.patch(
    '/jobs/:id',
    { config: forEmployer, schema: { params: idParams, body: jobChange, response: { 200: job } } },
    (request) => changeJob(db, ownJobOf(request), request.body),
  );

  api.post(
    '/jobs/:id/publish',
    { config: forEmployer, schema: { params: idParams, response: { 200: job } } },
    (request) => publishJob(db, ownJobOf(request)),
  );

  api.delete(
    '/jobs/:id',
    { config: forEmployer, schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await deleteDraft(db, ownJobOf(request));
      return reply.code(204).send(null);
    },
  );
}
