import { refusalText } from '@hiring/domain/messages';
import {
  applicantLanguages,
  applicantsPage,
  applicantsQuery,
  application,
  applicationChange,
  batchResult,
  changeBatch,
} from '@hiring/domain/schemas/application';
import type { Context } from '../context';
import { forEmployer, idParams, ownJobOf, type Api } from '../http/api';
import { languageFor } from '../http/errors';
import { changeApplication, changeApplications } from './decision-queries';
import { applicantLanguagesOf, listApplicants } from './list-queries';

export function applicantRoutes(api: Api, { db }: Context): void {
  api.get(
    '/jobs/:id/applicants',
    {
      config: forEmployer,
      schema: { params: idParams, querystring: applicantsQuery, response: { 200: applicantsPage } },
    },
    (request) => listApplicants(db, ownJobOf(request), request.query),
  );

  api.get(
    '/jobs/:id/applicant-languages',
    { config: forEmployer, schema: { params: idParams, response: { 200: applicantLanguages } } },
    async (request) => ({ items: await applicantLanguagesOf(db, ownJobOf(request)) }),
  );

  api.patch(
    '/jobs/:id/applications',
    {
      config: forEmployer,
      schema: { params: idParams, body: changeBatch, response: { 200: batchResult } },
    },
    async (request) => {
      const { items, refused } = await changeApplications(db, ownJobOf(request), request.body);
      const language = languageFor(request);
      return {
        items,
        refused: refused.map((each) => ({ ...each, message: refusalText(each.code, language) })),
      };
    },
  );

  api.patch(
    '/applications/:id',
    {
      config: forEmployer,
      schema: { params: idParams, body: applicationChange, response: { 200: application } },
    },
    ({ employerId, params, body }) => changeApplication(db, employerId, params.id, body),
  );
}
