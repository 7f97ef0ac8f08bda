import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { afterAll, beforeAll, expect, vi } from 'vitest';
import { freePort, startCluster } from '../support/cluster';
import { startFakeGateways } from '../support/fake-gateways';
import { SECRETS } from '../support/harness';
import { nextPhone, sampleJob, sampleProfile, sampleProfileOfWorker } from '../support/samples';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

export const eventually = <T>(check: () => Promise<T>) =>
  vi.waitFor(check, { timeout: 100_000, interval: 100 });
export const times = <T>(count: number, action: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));

async function deploy() {
  const [cluster, gateways] = [await startCluster(), await startFakeGateways()];
  const log: string[] = [];
  const ports = await times(2, freePort);
  const env = { ...SECRETS, ...gateways.env, DATABASE_URL: cluster.url, TRUST_PROXY: 'none' };
  const servers = [] as ReturnType<typeof spawn>[];

  /** Asks server `index`, counted round the two. */
  async function call(index: number, key: string, method: string, path: string, body?: object) {
    const headers = { authorization: `Bearer ${key}`, ...(body && { 'content-type': 'application/json' }) };
    const reply = await fetch(`http://127.0.0.1:${ports[index % 2]}${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: reply.status === 204 ? undefined : await reply.json() };
  }
  const companion = (index: number, method: string, path: string, body?: object) =>
    call(index, SECRETS.COMPANION_API_KEY, method, `/companion${path}`, body);
  const healthy = (index: number) =>
    eventually(async () => expect((await call(index, '', 'GET', '/health')).status).toBe(200));

  function start(index: number) {
    servers[index] = spawn(process.execPath, ['--import', 'tsx', CLI, 'serve'], {
      env: { ...env, PORT: String(ports[index]), RATE_LIMIT_PER_MINUTE: '1000000' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    servers[index].stdout!.on('data', (lines) => log.push(String(lines)));
    return healthy(index);
  }
  async function signal(index: number, name: NodeJS.Signals) {
    const server = servers[index];
    return server.kill(name) ? (await once(server, 'exit'))[0] : server.exitCode;
  }

  async function signIn() {
    const phone = nextPhone();
    await call(0, '', 'POST', '/auth/otp/request', { phone });
    const { body } = await call(1, '', 'POST', '/auth/otp/verify', { phone, code: gateways.codeFor(phone) });
    const as = (index: number, method: string, path: string, payload?: object) =>
      call(index, body.accessToken, method, path, payload);
    await as(0, 'PATCH', '/account', sampleProfile);
    const draft = async (more?: object) => (await as(0, 'POST', '/jobs', sampleJob(more))).body.id as string;
    const postJob = async (more?: object) =>
      (await as(1, 'POST', `/jobs/${await draft(more)}/publish`)).body.id as string;
    return { as, draft, postJob };
  }

  async function addWorker(index: number, more?: object) {
    const id = randomUUID();
    expect(
      (await companion(index, 'PUT', `/workers/${id}`, sampleProfileOfWorker(more))).status,
    ).toBeLessThan(300);
    return id;
  }

  async function sql(text: string, values?: unknown[]) {
    const client = new pg.Client(cluster.url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }
  const idle = () =>
    eventually(async () =>
      expect(await sql(`select name from pgboss.job where name <> 'clean-up'`)).toEqual([]),
    );

  return {
    cluster,
    gateways,
    log,
    servers,
    start,
    signal,
    healthy,
    call,
    companion,
    signIn,
    addWorker,
    sql,
    idle,
  };
}

/** Two production servers, started at the same moment on an empty PostgreSQL of their own. */
export function useDeployment() {
  const deployment = {} as Awaited<ReturnType<typeof deploy>>;
  beforeAll(async () => {
    Object.assign(deployment, await deploy());
    await times(2, deployment.start);
  });
  afterAll(async () => {
    await times(2, (index) => deployment.signal(index, 'SIGKILL'));
    deployment.gateways.close();
    await deployment.cluster.remove();
  });
  return deployment;
}
