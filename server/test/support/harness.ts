import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { buildApp, type App, type AppParts } from '../../src/app';
import { readSettings, type Settings } from '../../src/settings';
import { emptyAllTables, query, testDatabase } from './database';
import { nextPhone, sampleJob, sampleProfile, sampleProfileOfWorker } from './samples';

export const SECRETS = {
  AUTH_SECRET: 'a-test-secret-that-is-long-enough-0123',
  COMPANION_API_KEY: 'a-test-companion-key-long-enough-4567',
};

type Method = InjectOptions['method'];

interface Options extends Partial<Pick<AppParts, 'moreWork' | 'logStream' | 'sendCode'>> {
  env?: Record<string, string>;
  mode?: Settings['mode'];
  /** Adds to the app before it is ready. */
  extend?: (app: App) => unknown;
}

async function start({ env, mode = 'test', extend, ...parts }: Options) {
  const connection = await testDatabase();
  const codes = new Map<string, string>();
  const app = await buildApp({
    settings: readSettings(mode, {
      ...SECRETS,
      RATE_LIMIT_PER_MINUTE: '1000000',
      LOG_LEVEL: 'error',
      ...env,
    }),
    connection,
    sendCode: async (phone, code) => void codes.set(phone, code),
    ...parts,
  });
  await extend?.(app);

  const callerWith =
    (key?: string) =>
    async (method: Method, url: string, payload?: object, more: InjectOptions = {}) => {
      const headers = { ...(key && { authorization: `Bearer ${key}` }), ...more.headers };
      const reply = await app.api.inject({ method, url, payload, ...more, headers });
      const isJson = reply.body !== '' && /json/.test(String(reply.headers['content-type']));
      return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : undefined };
    };
  const succeeding =
    (caller: ReturnType<typeof callerWith>) =>
    async (...request: Parameters<typeof caller>) => {
      const { status, body } = await caller(...request);
      expect(status, `${request[0]} ${request[1]}: ${JSON.stringify(body)}`).toBeLessThan(300);
      return body;
    };
  const call = callerWith();
  const companion = callerWith(SECRETS.COMPANION_API_KEY);
  const asCompanion = succeeding(companion);

  async function signIn({ phone = nextPhone(), profile = sampleProfile as object | null } = {}) {
    await succeeding(call)('POST', '/auth/otp/request', { phone });
    const grant = await succeeding(call)('POST', '/auth/otp/verify', { phone, code: codes.get(phone) });
    const ok = succeeding(callerWith(grant.accessToken));
    if (profile) await ok('PATCH', '/account', profile);
    return {
      ...(grant as { employerId: string; accessToken: string; refreshToken: string; isNew: boolean }),
      phone,
      /** Gives status, headers and body. */
      call: callerWith(grant.accessToken),
      /** Gives the body, and fails the test unless the call succeeded. */
      ok,
      async postJob(overrides?: object) {
        const draft = await ok('POST', '/jobs', sampleJob(overrides));
        return ok('POST', `/jobs/${draft.id}/publish`);
      },
    };
  }

  /** Creates a worker, or replaces the one with that id, and waits for background matching. */
  async function addWorker(overrides: object = {}) {
    const worker = { id: randomUUID() as string, ...sampleProfileOfWorker(overrides) };
    await asCompanion('PUT', `/companion/workers/${worker.id}`, worker);
    await app.queue.drain();
    return worker;
  }

  return {
    ...app,
    db: connection.db,
    connection,
    codes,
    call,
    callerWith,
    companion,
    signIn,
    addWorker,
    apply: (jobId: string, workerId: string) =>
      asCompanion('POST', `/companion/jobs/${jobId}/applications`, { workerId }),
    withdraw: (jobId: string, workerId: string) =>
      asCompanion('DELETE', `/companion/jobs/${jobId}/applications/${workerId}`),
    eraseWorker: (workerId: string) => asCompanion('DELETE', `/companion/workers/${workerId}`),
    /** Background work runs only here, so that a test decides when. */
    idle: () => app.queue.drain(),
    sql: <Row = Record<string, unknown>>(text: string, values?: unknown[]) =>
      query<Row>(connection, text, values),
    reset: () => emptyAllTables(connection),
  };
}

export type TestServer = Awaited<ReturnType<typeof start>>;
export type TestEmployer = Awaited<ReturnType<TestServer['signIn']>>;

/** The real app for one test file, emptied before each test. Its members exist once the tests run. */
export function useServer(options: Options | (() => Options) = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await start(typeof options === 'function' ? options() : options));
  });
  beforeEach(() => server.reset());
  afterAll(() => server.api?.close());
  return server;
}
