import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer, type TestEmployer } from './support/harness';

const server = useServer();
let employer: TestEmployer;
let jobId: string;
let worker: { id: string; phone: string };
beforeEach(async () => {
  worker = await server.addWorker();
  employer = await server.signIn();
  jobId = (await employer.postJob()).id;
});

const open = (workerId = worker.id, job = jobId) => employer.call('GET', `/jobs/${job}/workers/${workerId}`);
const profile = async (workerId?: string, job?: string) => (await open(workerId, job)).body;
const withheld = (why: string) => ({ phoneWithheld: why, worker: { phone: null } });
const close = () => employer.ok('PATCH', `/jobs/${jobId}`, { status: 'closed' });

describe('the profile', () => {
  test("gives a match's number only while the job is active", async () => {
    await employer.ok('POST', `/jobs/${jobId}/invites`, { workerId: worker.id });
    const shown = await profile();
    expect(shown).toMatchObject({
      score: 100,
      invited: true,
      application: null,
      worker: { phone: worker.phone },
    });
    expect(shown.worker).not.toHaveProperty('lat');
    await close();
    expect(await profile()).toMatchObject(withheld('job_not_active'));
  });

  test("gives an applicant's number until they withdraw or are erased, and marks nothing seen", async () => {
    await server.apply(jobId, worker.id);
    await close();
    await open();
    expect(await profile()).toMatchObject({
      worker: { phone: worker.phone },
      application: { seenByEmployer: false },
    });
    await server.withdraw(jobId, worker.id);
    expect(await profile()).toMatchObject(withheld('withdrawn'));
    await server.eraseWorker(worker.id);
    expect(await profile()).toMatchObject(withheld('erased'));
  });

  test('treats a stranger as it treats nobody', async () => {
    const stranger = await server.addWorker({ skills: ['driver'] });
    const [known, unknown] = [await open(stranger.id), await open(randomUUID())];
    expect([known.status, known.body]).toEqual([404, unknown.body]);
  });

  test("gives 100 matches' numbers a day, across jobs and across deleting the account", async () => {
    for (const skill of ['driver', 'helper']) {
      const ids = [];
      for (let count = 0; count < 50; count++) ids.push((await server.addWorker({ skills: [skill] })).id);
      const job = await employer.postJob({ category: skill });
      for (const id of [...ids, ids[0]]) expect((await profile(id, job.id)).worker.phone).toMatch(/^\+91/);
    }
    expect([await profile(), await profile()]).toMatchObject([
      withheld('daily_limit'),
      withheld('daily_limit'),
    ]);

    await employer.ok('DELETE', '/account');
    employer = await server.signIn({ phone: employer.phone });
    jobId = (await employer.postJob()).id;
    expect(await profile()).toMatchObject(withheld('daily_limit'));
    const applicant = await server.addWorker();
    await server.apply(jobId, applicant.id);
    expect((await profile(applicant.id)).worker.phone).toBe(applicant.phone);

    await server.sql(`update counters set expires_at = expires_at - interval '24 hours'`);
    expect((await profile()).worker.phone).toBe(worker.phone);
  });
});

describe('contact records', () => {
  const record = (fields: object = {}) =>
    employer.call('POST', `/jobs/${jobId}/contacts`, {
      id: randomUUID(),
      workerId: worker.id,
      channel: 'call',
      ...fields,
    });

  test('arrive once, and an omitted outcome clears nothing', async () => {
    const first = { id: randomUUID(), at: '2024-02-16T02:06:00+05:30' };
    for (const outcome of [undefined, 'no_answer', 'call_back', null, undefined])
      await record({ ...first, outcome });
    const { body: second } = await record({ channel: 'whatsapp' });
    expect((await profile()).contacts).toEqual([
      second,
      { id: first.id, channel: 'call', outcome: 'call_back', at: '2024-02-15T20:36:00.000Z' },
    ]);
    await server.apply(jobId, worker.id);
    const { items } = await employer.ok('GET', `/jobs/${jobId}/applicants`);
    expect(items).toMatchObject([{ lastContact: second, lastOutcome: 'call_back' }]);
  });

  test.each(['9999-01-01T00:00:00Z', '0000-01-01T00:00:00Z'])(
    'from a clock that says %s are kept',
    async (at) => {
      expect(Date.parse((await record({ at })).body.at)).toSatisfy((time) => time >= 0 && time <= Date.now());
    },
  );

  test('are kept when they arrive after the worker withdrew or left the matches', async () => {
    await open();
    await server.addWorker({ ...worker, active: false });
    expect([(await open()).status, (await record()).status]).toEqual([404, 200]);

    const { id: workerId } = await server.addWorker();
    await server.apply(jobId, workerId);
    await server.withdraw(jobId, workerId);
    expect((await record({ workerId })).status).toBe(200);
  });

  test("are refused for a stranger, and cannot touch another employer's", async () => {
    expect((await record({ workerId: (await server.addWorker({ skills: [] })).id })).status).toBe(404);
    const { body: mine } = await record({ outcome: 'interested' });
    const other = await server.signIn();
    const theirs = { id: mine.id, workerId: worker.id, channel: 'whatsapp' };
    expect(
      (await other.ok('POST', `/jobs/${(await other.postJob()).id}/contacts`, theirs)).outcome,
    ).toBeNull();
    expect((await profile()).contacts).toEqual([mine]);
  });
});

describe('video requests', () => {
  const ask = async (job = jobId, workerId = worker.id) =>
    (await employer.call('POST', '/video-requests', { jobId: job, workerId })).body;
  const pass = (hours: number) =>
    server.sql(`update video_requests set created_at = created_at - interval '${hours} hours'`);

  test('are allowed once in 168 hours for an employer and worker, across jobs', async () => {
    const { createdAt, status } = await ask();
    const secondJob = await employer.postJob();
    expect([status, (await profile(worker.id, secondJob.id)).videoRequestedAt]).toEqual([
      'pending',
      createdAt,
    ]);
    const other = await server.signIn();
    await other.ok('POST', '/video-requests', { jobId: (await other.postJob()).id, workerId: worker.id });

    await pass(167);
    expect((await ask(secondJob.id)).code).toBe('already_requested');
    await pass(1);
    expect((await profile()).videoRequestedAt).toBeNull();
    expect((await ask()).status).toBe('pending');
  });

  test('say why else they are refused', async () => {
    const filmed = await server.addWorker({ videoUrl: 'https://video.test/a.mp4' });
    expect((await ask(jobId, filmed.id)).code).toBe('has_video');
    expect((await ask(jobId, (await server.addWorker({ skills: [] })).id)).code).toBe('not_found');
    const match = await server.addWorker();
    await server.apply(jobId, worker.id);
    await server.withdraw(jobId, worker.id);
    expect((await ask()).code).toBe('worker_withdrew');
    await close();
    expect((await ask(jobId, match.id)).code).toBe('job_not_active');
  });
});
