// Runs under both Jest and Playwright, so it uses node:http, no import.meta, and none of the server's code.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { join } from 'node:path';
import { nextPhone, sampleJob, sampleProfile, sampleProfileOfWorker } from '../support/samples';

export interface Fault {
  /** Any method when left out. */
  method?: string;
  /** The source of a regular expression, tried on the address with and without its query. */
  path: string;
  /** How many requests it spoils; until `clearFaults` when left out. */
  times?: number;
  delayMs?: number;
  /** No reply comes until `clearFaults`. */
  hang?: boolean;
  /** The server acts on the request, and then the connection breaks, or with `hang` stays silent. */
  loseReply?: boolean;
  status?: number;
  code?: string;
}

export interface Push {
  tokens: string[];
  title: string;
  message: string;
  data: { body: { kind: 'new_applicant' | 'new_match' | 'video_ready'; jobId: string; workerId?: string } };
}

export type StandInWorker = ReturnType<typeof sampleProfileOfWorker> & { id: string };
export type StandInApplicant = StandInWorker & {
  applicationId: string;
  matchScore: number;
  wasMatch: boolean;
};
type Json = ReturnType<typeof JSON.parse>;

/** Resolves with the answer's JSON. Any status but 2xx rejects, with `status` and `body` on the error. */
function send(url: string, method: string, body?: unknown, accessToken?: string): Promise<Json> {
  const payload = body === undefined ? undefined : JSON.stringify(body);
  const headers = {
    'x-stand-in-client': 'yes',
    ...(payload && { 'content-type': 'application/json', 'content-length': Buffer.byteLength(payload) }),
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
  };
  return new Promise((resolve, reject) => {
    const outgoing = request(url, { method, headers, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () => {
        const [status, answer] = [response.statusCode!, text ? JSON.parse(text) : null];
        if (status < 300) resolve(answer);
        else
          reject(Object.assign(new Error(`${method} ${url}: ${status} ${text}`), { status, body: answer }));
      });
    });
    outgoing.on('error', reject).end(payload);
  });
}

/** Starts a server of its own. Every method of the result returns a promise. */
export async function startStandIn(repoRoot: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', join('server', 'test', 'stand-in', 'main.ts')], {
    cwd: repoRoot,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.once('data', (line) => resolve(String(line).trim()));
    exited.then(() => reject(new Error('The stand-in did not start')));
  });
  const control = <Result = void>(name: string, ...values: unknown[]): Promise<Result> =>
    send(`${url}/stand-in/${name}`, 'POST', values);
  const codeFor = (phone: string) => control<string>('codeFor', phone);

  /** Signs in over the API. `profile: null` leaves the account new. */
  async function signIn({ phone = nextPhone(), profile = {} as object | null } = {}) {
    await control('skipResendWait', phone);
    await send(`${url}/auth/otp/request`, 'POST', { phone });
    const grant: { employerId: string; accessToken: string; refreshToken: string } = await send(
      `${url}/auth/otp/verify`,
      'POST',
      { phone, code: await codeFor(phone) },
    );
    const call = (method: string, path: string, body?: unknown) =>
      send(url + path, method, body, grant.accessToken);
    if (profile) await call('PATCH', '/account', { ...sampleProfile, ...profile });

    /** Published, unless the overrides give another `status`. */
    async function postJob({ status = 'active', ...overrides }: Record<string, unknown> = {}) {
      const draft = await call('POST', '/jobs', sampleJob(overrides));
      if (status === 'draft') return draft;
      const job = await call('POST', `/jobs/${draft.id}/publish`);
      return status === 'active' ? job : call('PATCH', `/jobs/${job.id}`, { status });
    }
    return { ...grant, phone, call, postJob };
  }

  return {
    url,
    stop() {
      child.stdin.end();
      return exited;
    },
    reset: () => control('reset'),
    codeFor,
    signIn,
    addWorker: (overrides?: object) =>
      control<StandInWorker>('saveWorker', { id: randomUUID(), ...sampleProfileOfWorker(overrides) }),
    /** Takes the worker or their id. */
    updateWorker: (worker: string | { id: string }, change: object = {}) =>
      control<StandInWorker>('saveWorker', {
        ...(typeof worker === 'string' ? { id: worker } : worker),
        ...change,
      }),
    eraseWorker: (id: string) => control('eraseWorker', id),
    apply: (jobId: string, workerId: string) => control<Json>('apply', jobId, workerId),
    withdraw: (jobId: string, workerId: string) => control('withdraw', jobId, workerId),
    /** The oldest application comes first. */
    addApplicants: (jobId: string, count: number) =>
      control<StandInApplicant[]>('addApplicants', jobId, count),
    fault: (fault: Fault) => control('fault', fault),
    clearFaults: () => control('clearFaults'),
    /** What the app under test has asked for, in order. */
    requests: () => control<{ method: string; url: string }[]>('requests'),
    /** What the push gateway has received. */
    pushes: () => control<Push[]>('pushes'),
    /** The app's access tokens so far get 401. A `call` from `signIn` keeps working. */
    expireAccessTokens: () => control('expireAccessTokens'),
    skipResendWait: (phone: string) => control('skipResendWait', phone),
    idle: () => control('idle'),
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
export type StandInEmployer = Awaited<ReturnType<StandIn['signIn']>>;
