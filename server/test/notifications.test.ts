import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startFakeGateways } from './support/fake-gateways';
import { useServer, type TestEmployer } from './support/harness';

const gateways = await startFakeGateways();
const server = useServer({ env: { ...gateways.env, LOG_LEVEL: 'silent' } });
afterAll(() => gateways.close());

let employer: TestEmployer;
let jobId: string;
let workers: { id: string }[];
const register = (token: string, more: object = {}, who = employer) =>
  who.ok('POST', '/account/push-tokens', { token, platform: 'android', ...more });

beforeEach(async () => {
  gateways.reset();
  workers = [];
  for (const name of ['Ravi', 'Asha', 'Imran', 'Mary']) workers.push(await server.addWorker({ name }));
  employer = await server.signIn();
  jobId = (await employer.postJob()).id;
  await register('phone');
});

async function apply(...indexes: number[]) {
  for (const index of indexes) await server.apply(jobId, workers[index].id);
  await server.idle();
}
async function later() {
  await server.sql(`update notifications set pushed_at = pushed_at - interval '1 hour'`);
  await server.sql('update pgboss.job set start_after = now()');
  await server.idle();
}
const messages = () => gateways.pushes.map(({ message }) => message);

test('the list pages newest first, and marks some or all read', async () => {
  await apply(0, 1, 2);
  const first = await employer.ok('GET', '/notifications?limit=2');
  const second = await employer.ok('GET', `/notifications?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject(
    ['Imran', 'Asha', 'Ravi'].map((workerName) => ({
      workerName,
      kind: 'new_applicant',
      jobId,
      jobTitle: 'Cook',
    })),
  );

  const unreadAfter = async (who: TestEmployer, body: object) => {
    await who.ok('POST', '/notifications/read', body);
    return (await employer.ok('GET', '/notifications')).unreadCount;
  };
  const ids = [first.items[0].id];
  expect(await unreadAfter(await server.signIn(), { ids })).toBe(3);
  expect(await unreadAfter(employer, { ids: [] })).toBe(3);
  expect(await unreadAfter(employer, { ids })).toBe(2);
  expect(await unreadAfter(employer, {})).toBe(0);
});

describe('pushes', () => {
  test("carry a lone applicant's job and worker, in each device's form and language", async () => {
    await register('iphone', { platform: 'ios', language: 'hi' });
    await apply(0);
    const [ios, android] = gateways.pushes.toSorted((a, b) => a.platform - b.platform);
    const data = { body: { kind: 'new_applicant', jobId, workerId: workers[0].id } };
    expect(ios).toMatchObject({
      tokens: ['iphone'],
      topic: 'app.parttimehiring.employer',
      message: 'Ravi ने आवेदन किया',
      data,
    });
    expect(android).toMatchObject({
      tokens: ['phone'],
      platform: 2,
      title: 'Cook',
      message: 'Ravi applied',
      data,
    });
    expect(android).toHaveProperty('android.notification.channel_id', 'default');
    expect(android).not.toHaveProperty('topic');
  });

  test('group a burst into one that opens the job', async () => {
    for (const index of [0, 1, 2, 3]) await apply(index);
    expect(messages()).toEqual(['Ravi applied']);
    await later();
    expect(messages()).toEqual(['Ravi applied', '3 people applied']);
    expect(gateways.pushes[1].data.body).toEqual({ kind: 'new_applicant', jobId });
  });

  test('follow the toggles, which leave the list alone', async () => {
    await employer.ok('PATCH', '/account', { notifyApplicants: false });
    await apply(0);
    await employer.ok('POST', '/video-requests', { jobId, workerId: workers[0].id });
    await server.addWorker({ ...workers[0], videoUrl: 'https://video.test/a.mp4' });
    await server.addWorker({ name: 'Geeta' });
    await employer.ok('PATCH', '/account', { notifyMatches: false });
    await server.addWorker();
    await later();
    expect(messages()).toEqual(['New Smart Match: Geeta']);
    expect((await employer.ok('GET', '/notifications')).unreadCount).toBe(4);
  });

  test.each([
    ['an error', (response) => response.writeHead(500).end()],
    ['nonsense', (response) => response.end('<html>')],
    ['a hang-up', (response) => response.destroy()],
  ])('are tried again after %s', async (_, misbehave) => {
    gateways.misbehave = misbehave;
    await apply(0);
    gateways.misbehave = undefined;
    await later();
    expect(messages()).toEqual(['Ravi applied']);
  });

  test('drop only an unregistered token, and repeat nothing on the devices that heard', async () => {
    const errors = {
      uninstalled: 'Requested entity was not found.',
      old: 'Unregistered',
      busy: 'ServiceUnavailable',
    };
    for (const [token, error] of Object.entries(errors)) {
      await register(token);
      gateways.tokenErrors.set(token, error);
    }
    await apply(0);
    gateways.tokenErrors.clear();
    await later();
    expect(gateways.pushes.flatMap(({ tokens }) => tokens)).toEqual(['phone', 'busy']);
    expect((await employer.ok('GET', '/account')).pushTokens.sort()).toEqual(['busy', 'phone']);
  });

  test('never reach a phone that has passed to another account meanwhile', async () => {
    gateways.misbehave = (response) => response.destroy();
    await apply(0);
    gateways.misbehave = undefined;
    await register('phone', {}, await server.signIn());
    await later();
    expect(messages()).toEqual([]);
    expect(await server.sql('select 1 from pgboss.job')).toEqual([]);
  });
});
