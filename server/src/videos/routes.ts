import { newVideoRequest, videoRequest } from '@hiring/domain/schemas/video-request';
import type { Context } from '../context';
import { forEmployer, type Api } from '../http/api';
import { requestVideo } from './queries';

export function videoRoutes(api: Api, { db }: Context): void {
  api.post(
    '/video-requests',
    { config: forEmployer, schema: { body: newVideoRequest, response: { 200: videoRequest } } },
    ({ employerId, body }) => requestVideo(db, { ...body, employerId }),
  );
}
