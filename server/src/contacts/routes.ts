import { contact, contactRecord } from '@hiring/domain/schemas/contact';
import type { Context } from '../context';
import { forEmployer, idParams, ownJobOf, type Api } from '../http/api';
import { recordContact } from './record';

export function contactRoutes(api: Api, context: Context): void {
  api.post(
    '/jobs/:id/contacts',
    { config: forEmployer, schema: { params: idParams, body: contactRecord, response: { 200: contact } } },
    (request) => recordContact(context, ownJobOf(request), request.body),
  );
}
