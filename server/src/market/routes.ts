import { localities, localitiesQuery, payAsks, payAsksQuery } from '@hiring/domain/schemas/market';
import type { Context } from '../context';
import { forEmployer, type Api } from '../http/api';
import { payGuidance } from './pay-guidance';
import { suggestLocalities } from './queries';

export function marketRoutes(api: Api, { db }: Context): void {
  const asksIn = payGuidance(db);

  api.get(
    '/pay-asks',
    { config: forEmployer, schema: { querystring: payAsksQuery, response: { 200: payAsks } } },
    ({ query }) => asksIn(query),
  );

  api.get(
    '/localities',
    { config: forEmployer, schema: { querystring: localitiesQuery, response: { 200: localities } } },
    ({ employerId, query }) => suggestLocalities(db, employerId, query),
  );
}
