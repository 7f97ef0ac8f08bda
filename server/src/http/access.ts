import { randomUUID, timingSafeEqual } from 'node:crypto';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { keyedHash } from '../auth/keyed-hash';
import { employerOfSignIn } from '../auth/sign-in-queries';
import type { Context } from '../context';
import { Refused } from '../refused';
import type { Api } from './api';

const ACCESS_TOKEN_LIFE = '15m';

export function accessTokenFor(api: Api, signInId: string): string {
  return api.jwt.sign({ sid: signInId, jti: randomUUID() });
}

const bearerOf = (request: FastifyRequest): string =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Lets a request through, before its body is read, only with the key that its route asks for. */
export async function guardRoutes(api: Api, { db, settings }: Context): Promise<void> {
  await api.register(jwt, {
    secret: keyedHash(settings.authSecret, 'access-tokens'),
    sign: { expiresIn: ACCESS_TOKEN_LIFE },
    verify: { algorithms: ['HS256'] },
  });
  await api.register(rateLimit, { global: false });
  const countRequest = api.createRateLimit({
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.employerId,
  });
  const digestOf = (key: string): Buffer => Buffer.from(keyedHash(settings.authSecret, 'companion', key));
  const companionDigest = digestOf(settings.companionApiKey);

  function signInIdOf(token: string): string {
    try {
      return api.jwt.verify<{ sid: string }>(token).sid;
    } catch {
      throw new Refused('unauthorized');
    }
  }

  async function admitEmployer(request: FastifyRequest): Promise<void> {
    request.signInId = signInIdOf(bearerOf(request));
    // Looked up each time, so that sign-out and deletion take effect at once on every server.
    request.employerId = await employerOfSignIn(db, request.signInId);
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refused('rate_limited', { retryAfterSeconds: usage.ttlInSeconds });
    }
  }

  api.decorateRequest('employerId', '');
  api.decorateRequest('signInId', '');
  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`);
  });
  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    reply.header('cache-control', 'no-store');
    if (access === 'employer') return admitEmployer(request);
    if (!timingSafeEqual(digestOf(bearerOf(request)), companionDigest)) throw new Refused('unauthorized');
  });
}
