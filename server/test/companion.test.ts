import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { tableNames } from './support/database';
import { useServer } from './support/harness';
import { sampleJob, sampleProfileOfWorker } from './support/samples';

const server = useServer();
const VIDEO = { videoUrl: 'https://videos.example/ravi.mp4', videoDurationSec: 20 };

async function jobAndWorker(overrides?: object) {
  const worker = await server.addWorker(overrides);
  const employer = await server.signIn();
  const job = await employer.postJob();
  const apply = () =>
    server.companion('POST', `/companion/jobs/${job.id}/applications`, { workerId: worker.id });
  const news = async () => (await employer.ok('GET', '/notifications')).items;
  return { worker, employer, job, apply, news };
}

test.each([
  ['phone', '+910000000001'],
  ['cityId', 'atlantis'],
  ['expectedPay', 0],
  ['videoUrl', 'javascript:alert(1)'],
])('a profile with a bad %s is refused by name', async (field, value) => {
  const profile = sampleProfileOfWorker({ [field]: value });
  const { status, body } = await server.companion('PUT', `/companion/workers/${randomUUID()}`, profile);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('the highest ask there can be is stored and matched', async () => {
  const { job } = await jobAndWorker({ expectedPay: 1_00_000_00, expectedPayUnit: 'hour' });
  expect(job.matchCount).toBe(1);
});

test('applying many times at once makes one application and one notification', async () => {
  const { worker, job, apply, news } = await jobAndWorker();
  const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(apply));

  expect(new Set(answers.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect(answers[0].body).toMatchObject({
    source: 'applied',
    status: 'applied',
    matchScore: 100,
    wasMatch: true,
  });
  expect(await news()).toMatchObject([{ kind: 'new_applicant', jobId: job.id, workerId: worker.id }]);
});

test("an invite moves from the inbox's invites to its applications, without the employer's note", async () => {
  const { worker, employer, job, apply } = await jobAndWorker();
  const inbox = async () => (await server.companion('GET', `/companion/workers/${worker.id}/inbox`)).body;
  const { id } = await employer.ok('POST', `/jobs/${job.id}/invites`, { workerId: worker.id });
  expect(await inbox()).toMatchObject({ invites: [{ id, job: { title: 'Cook' } }], applications: [] });

  expect((await apply()).body).toMatchObject({ id, source: 'invited', status: 'applied' });
  await employer.ok('PATCH', `/applications/${id}`, { status: 'shortlisted', note: 'Keep this private' });
  expect(await inbox()).toMatchObject({ invites: [], applications: [{ id, status: 'shortlisted' }] });
  expect(JSON.stringify([await inbox(), (await apply()).body])).not.toContain('private');
});

test('a declined invite makes no applicant, and cannot be sent or accepted again', async () => {
  const { worker, employer, job, apply, news } = await jobAndWorker();
  const invite = () => employer.call('POST', `/jobs/${job.id}/invites`, { workerId: worker.id });
  await invite();
  await server.withdraw(job.id, worker.id);
  await server.withdraw(job.id, worker.id);

  expect(await employer.ok('GET', `/jobs/${job.id}`)).toMatchObject({ applicantCount: 0, matchCount: 0 });
  expect((await invite()).body.code).toBe('already_invited');
  expect(await apply()).toMatchObject({ status: 409, body: { code: 'worker_withdrew' } });
  expect(await news()).toEqual([]);
});

test('a hired worker cannot withdraw', async () => {
  const { worker, employer, job, apply } = await jobAndWorker();
  await employer.ok('PATCH', `/applications/${(await apply()).body.id}`, { status: 'hired' });
  const answer = await server.companion('DELETE', `/companion/jobs/${job.id}/applications/${worker.id}`);
  expect(answer).toMatchObject({ status: 409, body: { code: 'application_move_not_allowed' } });
});

test('an inactive worker cannot apply, and nobody can apply to a closed job', async () => {
  const { worker, employer, job, apply } = await jobAndWorker({ active: false });
  expect(await apply()).toMatchObject({ status: 409, body: { code: 'worker_unavailable' } });
  await server.addWorker({ ...worker, active: true });
  await employer.ok('PATCH', `/jobs/${job.id}`, { status: 'closed' });
  expect(await apply()).toMatchObject({ status: 409, body: { code: 'job_not_active' } });
});

test("workers see a city's active jobs, newest first, without the employer's number", async () => {
  const employer = await server.signIn();
  const [older, closed, newer] = [
    await employer.postJob(),
    await employer.postJob(),
    await employer.postJob(),
  ];
  await employer.ok('PATCH', `/jobs/${closed.id}`, { status: 'closed' });
  await employer.postJob({ cityId: 'delhi' });
  await employer.ok('POST', '/jobs', sampleJob());

  const { body: first } = await server.companion('GET', '/companion/jobs?cityId=noida&limit=1');
  const { body: second } = await server.companion(
    'GET',
    `/companion/jobs?cityId=noida&cursor=${first.nextCursor}`,
  );
  expect(first.items).toMatchObject([{ id: newer.id, employerName: 'Sample Restaurant' }]);
  expect(second).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  expect(JSON.stringify(first)).not.toContain(employer.phone.slice(3));
});

test('a new video fulfils the pending request and notifies once', async () => {
  const { worker, employer, job, news } = await jobAndWorker();
  await employer.ok('POST', '/video-requests', { jobId: job.id, workerId: worker.id });
  await server.addWorker({ ...worker, experienceYears: 4 });
  expect(await news()).toEqual([]);

  await server.addWorker({ ...worker, ...VIDEO });
  await server.addWorker({ ...worker, ...VIDEO, videoUrl: 'https://videos.example/again.mp4' });
  expect(await news()).toMatchObject([{ kind: 'video_ready', jobId: job.id, workerId: worker.id }]);
  const { body } = await server.companion('GET', `/companion/workers/${worker.id}/inbox`);
  expect(body.videoRequests).toMatchObject([{ status: 'fulfilled' }]);
});

test("erasing leaves nothing of the person, and the employer's list whole", async () => {
  const person = { name: 'Zubin Erasable', locality: 'Lonely Lane', lat: 28.581234, ...VIDEO };
  const { worker, employer, job, apply } = await jobAndWorker(person);
  await employer.ok('PATCH', `/applications/${(await apply()).body.id}`, { status: 'hired' });
  await server.eraseWorker(worker.id);
  await server.eraseWorker(worker.id);
  await server.idle();
  await employer.ok('PATCH', `/jobs/${job.id}`, { payAmount: 100_00 });

  expect((await employer.ok('GET', `/jobs/${job.id}/applicants`)).items).toMatchObject([
    { status: 'hired', matchScore: 100, distanceKm: null, worker: { erased: true, name: '', phone: null } },
  ]);
  for (const table of await tableNames(server.connection, ['public', 'pgboss'])) {
    const rows = JSON.stringify(await server.sql(`select stored::text from ${table} stored`));
    expect(rows, table).not.toMatch(
      new RegExp(`zubin|lonely|28\\.581234|ravi\\.mp4|${worker.phone.slice(1)}`, 'i'),
    );
  }
  const again = await server.companion('PUT', `/companion/workers/${worker.id}`, worker);
  expect(again).toMatchObject({ status: 409, body: { code: 'worker_unavailable' } });
});

describe('in production', () => {
  const production = useServer({ mode: 'production' });

  test('a video address must be https', async () => {
    const save = (videoUrl: string) =>
      production.companion('PUT', `/companion/workers/${randomUUID()}`, sampleProfileOfWorker({ videoUrl }));
    expect(await save('http://videos.example/a.mp4')).toMatchObject({
      status: 400,
      body: { fields: { videoUrl: 'A video address must start with https://.' } },
    });
    expect((await save(VIDEO.videoUrl)).status).toBe(200);
  });
});
