import { candidate } from '@hiring/domain/schemas/candidate';
import type { Context } from '../context';
import { forEmployer, jobWorkerParams, ownJobOf, type Api } from '../http/api';
import { readProfile } from './profile';

export function candidateRoutes(api: Api, context: Context): void {
  api.get(
    '/jobs/:id/workers/:workerId',
    { config: forEmployer, schema: { params: jobWorkerParams, response: { 200: candidate } } },
    (request) => readProfile(context, { ...ownJobOf(request), workerId: request.params.workerId }),
  );
}
