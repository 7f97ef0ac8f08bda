import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { useServer, type TestEmployer } from '../support/harness';

const server = useServer();
let employer: TestEmployer;
let jobId: string;
beforeEach(async () => {
  employer = await server.signIn();
  jobId = (await employer.postJob()).id;
});

const newApplication = async (overrides?: object) =>
  server.apply(jobId, (await server.addWorker(overrides)).id);
const patch = async ({ id }: { id: string }, change: object) =>
  (await employer.call('PATCH', `/applications/${id}`, change)).body;
const list = (query = '') => employer.ok('GET', `/jobs/${jobId}/applicants?${query}`);

test('decisions move forward, undo one step at a time, and may be repeated', async () => {
  const application = await newApplication();
  const answers = [];
  for (const status of ['shortlisted', 'hired', 'hired', 'rejected', 'applied', 'shortlisted', 'applied']) {
    const answer = await patch(application, { status });
    answers.push(answer.code ?? answer.status);
  }
  const no = 'application_move_not_allowed';
  expect(answers).toEqual(['shortlisted', 'hired', 'hired', no, no, 'shortlisted', 'applied']);
});

test('a note is saved as typed, and cleared when emptied', async () => {
  const application = await newApplication();
  await patch(application, { note: 'सोमवार से\n<b>9 am</b>', seenByEmployer: true });
  expect((await list()).items[0]).toMatchObject({
    note: 'सोमवार से\n<b>9 am</b>',
    seenByEmployer: true,
    status: 'applied',
  });
  expect(await patch(application, { note: ' ' })).toMatchObject({ note: null, seenByEmployer: true });
});

test('a withdrawn applicant has no number and takes no decision, but still takes a note', async () => {
  const application = await newApplication();
  await server.withdraw(jobId, application.workerId);
  expect((await patch(application, { status: 'hired' })).code).toBe('worker_withdrew');
  await patch(application, { note: 'Left' });
  expect((await list()).items).toMatchObject([
    { status: 'withdrawn', note: 'Left', worker: { phone: null } },
  ]);
});

test('an erased applicant is blank, and can be rejected but not hired', async () => {
  const application = await newApplication();
  await server.eraseWorker(application.workerId);
  expect((await list()).items).toMatchObject([
    { distanceKm: null, worker: { erased: true, name: '', phone: null } },
  ]);
  expect((await patch(application, { status: 'hired' })).code).toBe('worker_unavailable');
  expect((await patch(application, { status: 'rejected' })).status).toBe('rejected');
});

test('an unanswered invite takes no decision', async () => {
  const invite = await employer.ok('POST', `/jobs/${jobId}/invites`, {
    workerId: (await server.addWorker()).id,
  });
  expect((await patch(invite, { status: 'hired' })).code).toBe('application_move_not_allowed');
});

test('in a batch, a refused change does not hold back the others', async () => {
  const [first, second, gone] = [await newApplication(), await newApplication(), await newApplication()];
  await server.withdraw(jobId, gone.workerId);
  const elsewhere = await server.apply((await (await server.signIn()).postJob()).id, first.workerId);
  const missing = randomUUID();

  const { items, refused } = await employer.ok('PATCH', `/jobs/${jobId}/applications`, {
    changes: [
      ...[first.id, gone.id, second.id, elsewhere.id, missing].map((id) => ({ id, status: 'shortlisted' })),
      { id: second.id, status: 'hired' },
    ],
  });
  expect(items).toMatchObject([
    { id: first.id, status: 'shortlisted' },
    { id: second.id, status: 'hired', previousStatus: 'shortlisted' },
  ]);
  expect(refused).toMatchObject([
    { id: gone.id, code: 'worker_withdrew', message: 'This worker has withdrawn their application.' },
    { id: elsewhere.id, code: 'not_found' },
    { id: missing, code: 'not_found' },
  ]);
  expect((await list('status=hired')).items).toMatchObject([items[1]]);
});

test('a batch also marks people seen, even those whose decision it refuses', async () => {
  const [stays, leaves] = [await newApplication(), await newApplication()];
  await server.withdraw(jobId, leaves.workerId);
  const changes = [stays, leaves].flatMap(({ id }) => [
    { id, seenByEmployer: true },
    { id, status: 'hired' },
  ]);
  const { refused } = await employer.ok('PATCH', `/jobs/${jobId}/applications`, { changes });
  expect(refused).toMatchObject([{ id: leaves.id, code: 'worker_withdrew' }]);
  expect((await list('')).items).toMatchObject([
    { id: stays.id, seenByEmployer: true, status: 'hired' },
    { id: leaves.id, seenByEmployer: true, status: 'withdrawn' },
  ]);
});

test.each([
  ['%', ['100% Ravi']],
  ['_', []],
  ["o'brien", ['Mary O’Brien']],
  [' RAVI ', ['100% Ravi']],
  ['सेक्टर 9', ['Mary O’Brien']],
  ['सेक्टर9', ['Mary O’Brien']],
  ['सेक्टर-9', ['Mary O’Brien']],
  ['-', []],
  ['chauffeur', ['Mary O’Brien']],
  ['driver, brien mary', ['Mary O’Brien']],
  ['ravi driver', []],
  ['लखनऊ', ['100% Ravi']],
  ['"}] \\', []],
])('a search for %j finds %j', async (q, names) => {
  await newApplication({ name: '100% Ravi', cityId: 'lucknow' });
  await newApplication({ name: 'Mary O’Brien', locality: 'सेक्टर ९', skills: ['driver'] });
  const { items, counts } = await list(`q=${encodeURIComponent(q)}`);
  expect([items.map(({ worker }) => worker.name), counts.all]).toEqual([names, names.length]);
});

test('rows give a distance and never coordinates', async () => {
  await newApplication({ cityId: 'gurugram', lat: 28.4601, lng: 77.02635 });
  const { items } = await list();
  expect(items[0]).toMatchObject({ near: false, distanceKm: 33 });
  expect(JSON.stringify(items)).not.toMatch(/"lat"|"lng"|28\.4601/);
});

test("the applicants' languages come commonest first", async () => {
  await newApplication({ languages: ['Bengali', 'Hindi'] });
  await newApplication({ languages: ['Hindi'] });
  await server.addWorker({ languages: ['Tamil'] });
  expect(await employer.ok('GET', `/jobs/${jobId}/applicant-languages`)).toEqual({
    items: ['Hindi', 'Bengali'],
  });
});

test('a cursor from one sort is refused in another', async () => {
  await newApplication();
  await newApplication();
  const { nextCursor } = await list('limit=1');
  const { status, body } = await employer.call(
    'GET',
    `/jobs/${jobId}/applicants?sort=pay&cursor=${nextCursor}`,
  );
  expect([status, Object.keys(body.fields)]).toEqual([400, ['cursor']]);
});
