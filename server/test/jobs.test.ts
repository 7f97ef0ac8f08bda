import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer, type TestEmployer } from './support/harness';
import { inDays, sampleJob } from './support/samples';

const server = useServer();
let employer: TestEmployer;
beforeEach(async () => {
  employer = await server.signIn();
});

const patch = (job: { id: string }, change: object) => employer.call('PATCH', `/jobs/${job.id}`, change);
const setDates = (start: number, end: number | null) =>
  server.sql('update jobs set start_date = $1, end_date = $2', [inDays(start), end && inDays(end)]);

describe('posting', () => {
  test('a job comes back as it was sent, with its matches ready', async () => {
    await server.addWorker();
    const fields = sampleJob({
      title: 'रसोइया & "helper" #2',
      endDate: inDays(9),
      description: 'One\nTwo',
      days: [1, 5],
    });
    expect(await employer.postJob(fields)).toMatchObject({
      ...fields,
      status: 'active',
      matchCount: 1,
      applicantCount: 0,
    });
  });

  test('the same id replaces a draft, and leaves a published job alone', async () => {
    const id = randomUUID();
    await employer.ok('POST', '/jobs', sampleJob({ id: id.toUpperCase(), description: 'First' }));
    const draft = await employer.ok('POST', '/jobs', sampleJob({ id, title: 'Head cook' }));
    expect(draft).toMatchObject({ id, title: 'Head cook', description: null, status: 'draft' });

    const published = await employer.ok('POST', `/jobs/${id}/publish`);
    expect(await employer.ok('POST', '/jobs', sampleJob({ id, startDate: inDays(-1) }))).toEqual(published);
    expect(await employer.ok('POST', `/jobs/${id}/publish`)).toEqual(published);
    expect((await employer.ok('GET', '/jobs')).items).toEqual([published]);
  });

  test("someone else's id changes nothing", async () => {
    const draft = await employer.ok('POST', '/jobs', sampleJob());
    const other = await server.signIn();
    expect((await other.call('POST', '/jobs', sampleJob({ id: draft.id, title: 'Taken' }))).status).toBe(404);
    expect(await employer.ok('GET', `/jobs/${draft.id}`)).toEqual(draft);
  });

  test.each([
    ['payAmount', { payAmount: 0 }],
    ['payAmount', { payAmount: 1_00_000_01 }],
    ['title', { title: ' ab ' }],
    ['headcount', { headcount: 51 }],
    ['startDate', { startDate: inDays(-1) }],
    ['startDate', { startDate: '2099-02-30' }],
    ['endDate', { endDate: inDays(0) }],
    ['endTime', { endTime: '09:00' }],
    ['days', { startDate: '2099-01-05', endDate: '2099-01-05', days: [0] }],
    ['customRole', { category: 'other' }],
    ['cityId', { cityId: 'ncr' }],
  ])('%s is named for %j', async (field, bad) => {
    const { status, body } = await employer.call('POST', '/jobs', sampleJob(bad));
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('the highest pay, a night shift and a start today are allowed', async () => {
    const edge = {
      payAmount: 1_00_000_00,
      payUnit: 'hour',
      startTime: '22:00',
      endTime: '06:00',
      startDate: inDays(0),
    };
    expect(await employer.postJob(edge)).toMatchObject(edge);
  });

  test('a draft whose start has passed is not published', async () => {
    const draft = await employer.ok('POST', '/jobs', sampleJob());
    await setDates(-1, null);
    const { status, body } = await employer.call('POST', `/jobs/${draft.id}/publish`);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['startDate']]);
  });

  test('the 21st active job stays a draft, and a closed one cannot reopen past the limit', async () => {
    const closed = await employer.postJob();
    await patch(closed, { status: 'closed' });
    for (let count = 0; count < 20; count++) await employer.postJob();
    const draft = await employer.ok('POST', '/jobs', sampleJob());

    const full = { status: 409, body: { code: 'too_many_active_jobs' } };
    expect(await employer.call('POST', `/jobs/${draft.id}/publish`)).toMatchObject(full);
    expect(await patch(draft, { status: 'active' })).toMatchObject(full);
    expect(await patch(closed, { status: 'active' })).toMatchObject(full);
    expect((await employer.ok('GET', '/jobs')).counts).toEqual({
      active: 20,
      draft: 1,
      closed: 1,
      filled: 0,
    });
  });

  test('only a draft can be deleted', async () => {
    const [draft, active] = [await employer.ok('POST', '/jobs', sampleJob()), await employer.postJob()];
    await employer.ok('DELETE', `/jobs/${draft.id}`);
    expect((await employer.call('DELETE', `/jobs/${active.id}`)).body.code).toBe('job_not_draft');
    expect((await employer.ok('GET', '/jobs')).items).toEqual([active]);
  });
});

describe('changing', () => {
  test('an edit is merged, checked whole, and drops what it hides', async () => {
    const job = await employer.postJob({
      category: 'other',
      customRole: 'Tailor',
      endDate: inDays(9),
      description: 'Kept',
    });
    expect((await patch(job, { startDate: inDays(10) })).body.fields).toHaveProperty('endDate');
    const { body } = await patch(job, { category: 'driver', jobType: 'permanent' });
    expect(body).toMatchObject({
      customRole: null,
      endDate: null,
      description: 'Kept',
      createdAt: job.createdAt,
    });
  });

  test('an edit of the pay rescores the applicants', async () => {
    const job = await employer.postJob();
    await server.apply(job.id, (await server.addWorker()).id);
    await patch(job, { payAmount: 699_00 });
    expect((await employer.ok('GET', `/jobs/${job.id}/applicants`)).items[0].matchScore).toBe(85);
  });

  test('a published job may keep a past start, but not move to another', async () => {
    const job = await employer.postJob();
    await setDates(-5, null);
    expect((await patch(job, { title: 'Renamed', startDate: inDays(-5) })).status).toBe(200);
    expect((await patch(job, { startDate: inDays(-4) })).body.fields).toHaveProperty('startDate');
  });

  test('an ended job closes, and reopens only with a new end date', async () => {
    const job = await employer.postJob();
    await setDates(-5, -1);
    expect((await patch(job, { status: 'closed' })).body.status).toBe('closed');
    expect((await employer.ok('POST', `/jobs/${job.id}/publish`)).status).toBe('closed');
    expect((await patch(job, { status: 'active' })).body.code).toBe('job_ended');
    expect((await patch(job, { status: 'active', endDate: inDays(0) })).body.status).toBe('active');
  });

  test('filled is final, and repeating a status is harmless', async () => {
    const job = await employer.postJob();
    const answers = [];
    for (const status of ['draft', 'filled', 'filled', 'active', 'closed']) {
      const { body } = await patch(job, { status });
      answers.push(body.code ?? body.status);
    }
    const no = 'job_move_not_allowed';
    expect(answers).toEqual([no, 'filled', 'filled', no, no]);
  });
});

test('the list pages through several statuses, newest first, through ties', async () => {
  const ended = [];
  for (const status of ['closed', 'filled', 'closed', 'active', 'filled', 'closed']) {
    const { body } = await patch(await employer.postJob(), { status });
    if (status !== 'active') ended.push(body.id);
  }
  await server.sql(`update jobs set created_at = '2026-01-01' where id <> $1`, [ended[0]]);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await employer.ok('GET', `/jobs?status=closed,filled&limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual([ended[0], ...ended.slice(1).sort().reverse()]);
});
