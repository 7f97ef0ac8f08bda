import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { backgroundWork } from './background';
import type { Context } from './context';
import type { Connection } from './db/database';
import type { SendCode } from './gateways/sms';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { serializers } from './http/logging';
import { describeRoutes } from './http/openapi';
import { serializerCompiler } from './http/serializer';
import { Queue, type Handler } from './queue/queue';
import { Refused } from './refused';
import { routeGroups } from './routes';
import type { Settings } from './settings';

const BODY_LIMIT_BYTES = 32 * 1024;

export interface AppParts {
  settings: Settings;
  connection: Connection;
  sendCode: SendCode;
  /** Background work beyond the product's own, such as the demo's. */
  moreWork?: (context: Context) => Handler[];
  logStream?: { write(line: string): void };
}

export interface App {
  api: Api;
  queue: Queue;
  context: Context;
}

/**
 * Migrates the database and builds the app. The caller may add routes, then listens and starts the queue.
 * Closing `api` stops the queue and closes the connection.
 */
export async function buildApp({
  settings,
  connection,
  sendCode,
  moreWork,
  logStream,
}: AppParts): Promise<App> {
  const api: Api = Fastify({
    logger: { level: settings.logLevel, serializers, stream: logStream },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  const context = { db: connection.db, settings, log: api.log, sendCode };

  const queue = new Queue(connection, [...backgroundWork(context), ...(moreWork?.(context) ?? [])], api.log);
  await connection.migrate(() => queue.install());
  api.addHook('onClose', async () => {
    await queue.stop();
    await connection.close();
  });

  // Many clients name a content type on every request, which Fastify refuses even on a route that takes no body.
  api.addHook('onRequest', async ({ headers, routeOptions }) => {
    const isEmpty = !Number(headers['content-length']) && !headers['transfer-encoding'];
    if (isEmpty && !routeOptions.schema?.body) delete headers['content-type'];
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler((request, reply) => answerError(new Refused('not_found'), request, reply));
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    },
    strictTransportSecurity: settings.mode === 'production' && { includeSubDomains: false },
  });
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } },
    // A third quicker than the default, for a page that is 1% larger.
    zlibOptions: { level: 5 },
    globalDecompression: false,
    // A page of any list is smaller, and compressing it in one call costs less time and memory than a stream.
    syncThreshold: 64 * 1024,
  });
  await guardRoutes(api, context);
  await describeRoutes(api);
  for (const addRoutes of routeGroups) addRoutes(api, context);

  return { api, queue, context };
}
