import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { IN_JAIPUR, IN_MUMBAI, loadCrowd } from './support/crowds';
import { useServer, type TestEmployer } from './support/harness';
import { sampleProfileOfWorker } from './support/samples';

const server = useServer();
const DEARER = { expectedPay: 900_00 };

const matchesOf = async (employer: TestEmployer, jobId: string) =>
  (await employer.ok('GET', `/jobs/${jobId}/matches`)).items;
const idsOf = async (employer: TestEmployer, jobId: string) =>
  (await matchesOf(employer, jobId)).map(({ workerId }) => workerId);

test('near workers come before far ones with a higher score, and no match carries a number or a point', async () => {
  const far = await server.addWorker(IN_MUMBAI);
  const lessFar = await server.addWorker(IN_JAIPUR);
  const nextDoor = await server.addWorker({ cityId: 'delhi', lat: 28.6, lng: 77.3, ...DEARER });
  const best = await server.addWorker();
  await server.addWorker({ skills: ['driver'] });
  await server.addWorker({ active: false });
  const employer = await server.signIn();
  const job = await employer.postJob();

  const items = await matchesOf(employer, job.id);
  expect(items).toMatchObject([
    { workerId: best.id, score: 100, near: true, distanceKm: null, invited: false },
    { workerId: nextDoor.id, score: 70, near: true, distanceKm: 4 },
    { workerId: lessFar.id, score: 75, near: false },
    { workerId: far.id, score: 75, near: false },
  ]);
  expect(JSON.stringify(items)).not.toMatch(/"(phone|lat|lng)"/);
  expect(job.matchCount).toBe(4);
  expect((await employer.ok('GET', '/notifications')).items).toEqual([]);
});

test('pages neither repeat nor skip a match', async () => {
  await loadCrowd(server, 60, (at) => ({
    expectedPay: (780 + (at % 4) * 10) * 100,
    ...(at % 2 && IN_JAIPUR),
  }));
  const employer = await server.signIn();
  const job = await employer.postJob();
  const paged: string[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await employer.ok('GET', `/jobs/${job.id}/matches?limit=7&cursor=${cursor}`);
    paged.push(...page.items.map(({ workerId }) => workerId));
    cursor = page.nextCursor;
  }
  expect(paged).toHaveLength(50);
  expect(paged).toEqual(await idsOf(employer, job.id));
});

test('a newcomer needs to be strictly better, and never replaces an invited worker', async () => {
  await loadCrowd(server, 50, () => DEARER);
  const employer = await server.signIn();
  const job = await employer.postJob();
  const [uninvited, ...invited] = await idsOf(employer, job.id);
  for (const workerId of invited) await employer.ok('POST', `/jobs/${job.id}/invites`, { workerId });

  const equal = await server.addWorker({ expectedPay: 801_00 });
  expect(await idsOf(employer, job.id)).not.toContain(equal.id);

  const better = await server.addWorker();
  expect(await idsOf(employer, job.id)).toEqual([better.id, ...invited]);

  await employer.ok('POST', `/jobs/${job.id}/invites`, { workerId: better.id });
  await server.addWorker({ id: uninvited });
  expect(await idsOf(employer, job.id)).toEqual([better.id, ...invited]);
});

test('a new match is notified once, and pushed only when near', async () => {
  const employer = await server.signIn();
  const job = await employer.postJob();
  const near = await server.addWorker();
  const far = await server.addWorker(IN_MUMBAI);
  await server.addWorker({ ...near, experienceYears: 9 });

  expect((await employer.ok('GET', '/notifications')).items).toMatchObject([
    { kind: 'new_match', jobId: job.id, workerId: far.id },
    { kind: 'new_match', jobId: job.id, workerId: near.id },
  ]);
  expect(
    await server.sql('select worker_id from notifications where awaits_push or pushed_at is not null'),
  ).toEqual([{ worker_id: near.id }]);
});

test('a worker who turns inactive is hidden before the queue has run', async () => {
  const worker = await server.addWorker();
  const employer = await server.signIn();
  const job = await employer.postJob();
  await server.companion('PUT', `/companion/workers/${worker.id}`, { ...worker, active: false });

  expect(await idsOf(employer, job.id)).toEqual([]);
  const invite = await employer.call('POST', `/jobs/${job.id}/invites`, { workerId: worker.id });
  expect(invite).toMatchObject({ status: 409, body: { code: 'not_a_match' } });
});

test('a closed job keeps its matches and gains none until it is reopened', async () => {
  const first = await server.addWorker();
  const employer = await server.signIn();
  const job = await employer.postJob();
  await employer.ok('PATCH', `/jobs/${job.id}`, { status: 'closed' });
  const second = await server.addWorker(DEARER);
  expect(await idsOf(employer, job.id)).toEqual([first.id]);

  await employer.ok('PATCH', `/jobs/${job.id}`, { status: 'active' });
  expect(await idsOf(employer, job.id)).toEqual([first.id, second.id]);
  expect((await employer.ok('GET', '/notifications')).items).toEqual([]);
});

test('a match is invited once, only while the job is active, and is no applicant yet', async () => {
  const [worker, other] = await loadCrowd(server, 2);
  const unskilled = await server.addWorker({ skills: ['driver'] });
  const employer = await server.signIn();
  const job = await employer.postJob();
  const invite = (workerId: string) => employer.call('POST', `/jobs/${job.id}/invites`, { workerId });

  expect((await invite(worker)).body).toMatchObject({
    source: 'invited',
    status: 'invited',
    appliedAt: null,
  });
  expect(await invite(worker)).toMatchObject({ status: 409, body: { code: 'already_invited' } });
  expect(await invite(unskilled.id)).toMatchObject({ status: 409, body: { code: 'not_a_match' } });
  expect((await employer.ok('GET', `/jobs/${job.id}`)).applicantCount).toBe(0);

  await employer.ok('PATCH', `/jobs/${job.id}`, { status: 'closed' });
  expect(await invite(other)).toMatchObject({ status: 409, body: { code: 'job_not_active' } });
});

test("another employer can neither read, invite nor dismiss a job's matches", async () => {
  const { id: workerId } = await server.addWorker();
  const owner = await server.signIn();
  const job = await owner.postJob();
  const { call } = await server.signIn();

  expect((await call('GET', `/jobs/${job.id}/matches`)).status).toBe(404);
  expect((await call('POST', `/jobs/${job.id}/invites`, { workerId })).status).toBe(404);
  expect((await call('DELETE', `/jobs/${job.id}/matches/${workerId}`)).status).toBe(404);
  expect(await matchesOf(owner, job.id)).toMatchObject([{ workerId, invited: false }]);
});

test('workers who join, change and apply while jobs are published leave every list exact', async () => {
  const crowd = await loadCrowd(server, 60, () => DEARER);
  const employer = await server.signIn();
  const early = await Promise.all([1, 2, 3].map(() => employer.postJob()));
  const save = (id: string, changes?: object) =>
    server.companion('PUT', `/companion/workers/${id}`, sampleProfileOfWorker(changes));
  const joiners = Array.from({ length: 30 }, () => randomUUID());
  const leavers = crowd.slice(0, 15);

  const [late, answers] = await Promise.all([
    Promise.all([1, 2, 3, 4, 5].map(() => employer.postJob())),
    Promise.all([
      ...joiners.map((id) => save(id).finally(server.idle)),
      ...leavers.map((id) => save(id, { active: false }).finally(server.idle)),
    ]),
    Promise.all(early.flatMap((job) => crowd.slice(15, 20).map((id) => server.apply(job.id, id)))),
  ]);
  await server.idle();

  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));
  for (const job of [...early, ...late]) {
    const stored = await server.sql<{ worker_id: string }>('select * from matches where job_id = $1', [
      job.id,
    ]);
    const ids = stored.map(({ worker_id }) => worker_id);
    expect(ids).toHaveLength(50);
    expect(ids).toEqual(expect.arrayContaining(joiners));
    expect(ids.filter((id) => leavers.includes(id))).toEqual([]);
  }
});
