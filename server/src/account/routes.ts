import { accountChange, employer, pushRegistration } from '@hiring/domain/schemas/account';
import { phoneHashOf } from '../auth/codes';
import type { Context } from '../context';
import { forEmployer, noContent, type Api } from '../http/api';
import { deleteAccount } from './deletion-queries';
import { changeAccount, readAccount, registerPushToken } from './queries';

export function accountRoutes(api: Api, { db, settings }: Context): void {
  api.get('/account', { config: forEmployer, schema: { response: { 200: employer } } }, ({ employerId }) =>
    readAccount(db, employerId),
  );

  api.patch(
    '/account',
    { config: forEmployer, schema: { body: accountChange, response: { 200: employer } } },
    ({ employerId, body }) => changeAccount(db, employerId, body),
  );

  api.delete(
    '/account',
    { config: forEmployer, schema: { response: noContent } },
    async ({ employerId }, reply) => {
      await deleteAccount(db, employerId, (phone) => phoneHashOf(settings, phone));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/account/push-tokens',
    { config: forEmployer, schema: { body: pushRegistration, response: noContent } },
    async ({ employerId, signInId, body }, reply) => {
      await registerPushToken(db, { ...body, employerId, signInId });
      return reply.code(204).send(null);
    },
  );
}
