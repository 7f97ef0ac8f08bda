// The real app on an in-memory database, behind switches that tests set through client.ts.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { readMobile } from '@hiring/domain/phone';
import { buildApp } from '../../src/app';
import { resendKeyOf } from '../../src/auth/codes';
import { applyToJob, withdraw } from '../../src/companion/application-queries';
import { eraseWorker, saveWorker, type NewWorker } from '../../src/companion/worker-queries';
import { giveBackUses } from '../../src/db/counters';
import { serveSampleVideo } from '../../src/demo/sample-video';
import { smsGateway } from '../../src/gateways/sms';
import { serveWebApp } from '../../src/http/web-app';
import { WEB_APP_DIR } from '../../src/paths';
import { readSettings } from '../../src/settings';
import { addApplicants } from '../support/applicants';
import { emptyAllTables, inMemoryDatabase } from '../support/database';
import { startFakeGateways } from '../support/fake-gateways';
import { faultsBefore } from './faults';

process.stdin.on('close', () => process.exit()).resume();

const gateways = await startFakeGateways();
const connection = await inMemoryDatabase();
const { db } = connection;
const settings = readSettings('test', {
  ...gateways.env,
  AUTH_SECRET: randomBytes(32).toString('hex'),
  COMPANION_API_KEY: process.env.COMPANION_API_KEY ?? randomBytes(32).toString('hex'),
  PUSH_GAP_SECONDS: '0',
  RATE_LIMIT_PER_MINUTE: '1000000',
  CODES_PER_NUMBER_AND_ADDRESS_PER_DAY: '1000000',
  CODES_PER_NUMBER_PER_DAY: '1000000',
  CODES_PER_ADDRESS_PER_HOUR: '1000000',
});
const sendCode = smsGateway(gateways.env.SMS_GATEWAY_URL);
const { api, queue } = await buildApp({ settings, connection, sendCode, logStream: process.stderr });
// The app's native tests run before there is a web build.
if (existsSync(WEB_APP_DIR)) await serveWebApp(api, WEB_APP_DIR);
await serveSampleVideo(api);

const issued: string[] = [];
const expired = new Set<string>();
api.addHook('preSerialization', async (_request, _reply, payload: { accessToken?: string } | null) => {
  if (payload?.accessToken) issued.push(`Bearer ${payload.accessToken}`);
  return payload;
});
await api.ready();
queue.start();

const faults = faultsBefore(api);
const requests: { method?: string; url?: string }[] = [];
const workers = new Map<string, NewWorker>();
const e164 = (typed: string) => readMobile(typed).value ?? typed;

async function thenIdle<T>(action: Promise<T>) {
  const result = await action;
  await queue.drain();
  return result;
}

const switches = {
  async reset() {
    faults.clear();
    await queue.drain();
    await emptyAllTables(connection);
    gateways.reset();
    workers.clear();
    requests.length = 0;
  },
  codeFor(phone: string) {
    const code = gateways.codeFor(e164(phone));
    if (!code) throw new Error(`No code was sent to ${phone}`);
    return code;
  },
  async saveWorker(change: NewWorker) {
    const worker = { ...workers.get(change.id), ...change };
    await thenIdle(saveWorker(db, worker));
    workers.set(worker.id, worker);
    return worker;
  },
  async addApplicants(jobId: string, count: number) {
    const added = await addApplicants(db, jobId, count);
    for (const worker of added) workers.set(worker.id, worker);
    return added;
  },
  eraseWorker: (id: string) => thenIdle(eraseWorker(db, id)),
  apply: (jobId: string, workerId: string) => thenIdle(applyToJob(db, jobId, workerId)),
  withdraw: (jobId: string, workerId: string) => thenIdle(withdraw(db, jobId, workerId)),
  fault: faults.add,
  clearFaults: faults.clear,
  requests: () => requests,
  pushes: () => queue.drain().then(() => gateways.pushes),
  expireAccessTokens: () => issued.splice(0).forEach((header) => expired.add(header)),
  skipResendWait: (phone: string) => giveBackUses(db, [{ key: resendKeyOf(settings, e164(phone)) }]),
  idle: () => queue.drain(),
};

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  const name = /^\/stand-in\/(\w+)$/.exec(url!)?.[1] as keyof typeof switches | undefined;
  if (name) {
    try {
      const result = await Reflect.apply(switches[name], null, (await json(request)) as unknown[]);
      response.end(JSON.stringify(result ?? null));
    } catch (error) {
      response.writeHead(500).end(JSON.stringify(String(error)));
    }
    return;
  }
  // What a test itself asks through the client is neither logged nor spoilt.
  if (headers['x-stand-in-client']) return api.routing(request, response);
  requests.push({ method, url });
  if (expired.has(headers.authorization!)) headers.authorization = 'Bearer expired';
  await faults.pass(request, response).catch(() => response.destroy());
});
// Closing an idle connection can cross a request that is just leaving.
server.keepAliveTimeout = 0;
await once(server.listen(0, '127.0.0.1'), 'listening');
console.log(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
