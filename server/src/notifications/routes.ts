import { notificationsPage, readNotifications } from '@hiring/domain/schemas/notification';
import { pageQuery } from '@hiring/domain/schemas/page';
import * as z from 'zod/mini';
import type { Context } from '../context';
import { forEmployer, noContent, type Api } from '../http/api';
import { listNotifications, markRead } from './queries';

export function notificationRoutes(api: Api, { db }: Context): void {
  api.get(
    '/notifications',
    { config: forEmployer, schema: { querystring: pageQuery, response: { 200: notificationsPage } } },
    ({ employerId, query }) => listNotifications(db, employerId, query),
  );

  api.post(
    '/notifications/read',
    { config: forEmployer, schema: { body: z.nullish(readNotifications), response: noContent } },
    async ({ employerId, body }, reply) => {
      await markRead(db, employerId, body?.ids);
      return reply.code(204).send(null);
    },
  );
}
