import { normalizeIP } from '@fastify/rate-limit';
import {
  codeCheck,
  codeRequest,
  refreshRequest,
  signedIn,
  signOutRequest,
  tokens,
} from '@hiring/domain/schemas/auth';
import type { Context } from '../context';
import { accessTokenFor } from '../http/access';
import { forAnyone, noContent, type Api } from '../http/api';
import { issueCode, signInWithCode } from './codes';
import { endSignIn, renewSignIn } from './sign-in-queries';

export function authRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/otp/request',
    { config: forAnyone, schema: { body: codeRequest, response: noContent } },
    async ({ body, ip }, reply) => {
      // One IPv6 subscriber holds a whole /64.
      await issueCode(context, body.phone, normalizeIP(ip));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/otp/verify',
    { config: forAnyone, schema: { body: codeCheck, response: { 200: signedIn } } },
    async ({ body }) => {
      const { signInId, ...grant } = await signInWithCode(context, body.phone, body.code);
      return { ...grant, accessToken: accessTokenFor(api, signInId) };
    },
  );

  api.post(
    '/auth/refresh',
    { config: forAnyone, schema: { body: refreshRequest, response: { 200: tokens } } },
    async ({ body }) => {
      const { signInId, refreshToken } = await renewSignIn(context.db, body.refreshToken);
      return { refreshToken, accessToken: accessTokenFor(api, signInId) };
    },
  );

  // The refresh token is the proof, so this works after the access token has expired.
  api.post(
    '/auth/sign-out',
    { config: forAnyone, schema: { body: signOutRequest, response: noContent } },
    async ({ body }, reply) => {
      await endSignIn(context.db, body.refreshToken, body.pushToken);
      return reply.code(204).send(null);
    },
  );
}
