import { application } from '@hiring/domain/schemas/application';
import { matchesPage, workerChoice } from '@hiring/domain/schemas/match';
import { pageQuery } from '@hiring/domain/schemas/page';
import type { Context } from '../context';
import { forEmployer, idParams, jobWorkerParams, noContent, ownJobOf, type Api } from '../http/api';
import { dismissMatch, inviteMatch, listMatches } from './queries';

export function matchingRoutes(api: Api, { db }: Context): void {
  api.get(
    '/jobs/:id/matches',
    {
      config: forEmployer,
      schema: { params: idParams, querystring: pageQuery, response: { 200: matchesPage } },
    },
    (request) => listMatches(db, ownJobOf(request), request.query),
  );

  api.delete(
    '/jobs/:id/matches/:workerId',
    { config: forEmployer, schema: { params: jobWorkerParams, response: noContent } },
    async (request, reply) => {
      await dismissMatch(db, ownJobOf(request), request.params.workerId);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/jobs/:id/invites',
    { config: forEmployer, schema: { params: idParams, body: workerChoice, response: { 200: application } } },
    (request) => inviteMatch(db, ownJobOf(request), request.body.workerId),
  );
}
