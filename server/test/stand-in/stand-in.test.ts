import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { sampleJob } from '../support/samples';
import { startStandIn, type StandIn, type StandInEmployer } from './client';

let standIn: StandIn;
let employer: StandInEmployer;
beforeAll(async () => {
  standIn = await startStandIn(fileURLToPath(new URL('../../..', import.meta.url)));
});
beforeEach(async () => {
  await standIn.reset();
  employer = await standIn.signIn();
});
afterAll(() => standIn.stop());

const asApp = (method: string, path: string, body?: object) =>
  fetch(standIn.url + path, {
    method,
    headers: { authorization: `Bearer ${employer.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

test('its worker scores 100 on its job, and their application is pushed', async () => {
  await employer.call('POST', '/account/push-tokens', { token: 'device', platform: 'android' });
  const worker = await standIn.addWorker();
  const job = await employer.postJob();
  await standIn.apply(job.id, worker.id);
  await standIn.updateWorker(worker.id, { name: 'Asha Devi' });

  const { items } = await employer.call('GET', `/jobs/${job.id}/applicants`);
  expect(items).toMatchObject([
    { matchScore: 100, wasMatch: true, worker: { name: 'Asha Devi', phone: worker.phone } },
  ]);
  expect(await standIn.pushes()).toMatchObject([
    { tokens: ['device'], data: { body: { kind: 'new_applicant', jobId: job.id, workerId: worker.id } } },
  ]);
});

test('applicants in bulk fill every filter', async () => {
  const job = await employer.postJob();
  const added = await standIn.addApplicants(job.id, 3000);
  const { counts } = await employer.call('GET', `/jobs/${job.id}/applicants`);
  expect(counts).toEqual({
    all: 3000,
    new: 3000,
    strong: added.filter(({ matchScore }) => matchScore >= 80).length,
    recommended: added.filter(({ wasMatch }) => wasMatch).length,
  });
  expect(new Set(added.slice(0, 1380).map(({ name }) => name)).size).toBe(1380);
});

test('faults spoil as many requests as asked', async () => {
  await standIn.fault({ method: 'GET', path: '^/jobs$', times: 1, status: 503 });
  expect((await asApp('GET', '/jobs?status=draft')).status).toBe(503);
  await standIn.fault({ method: 'POST', path: '^/jobs$', times: 1, loseReply: true });
  await expect(asApp('POST', '/jobs', sampleJob())).rejects.toThrow('fetch failed');
  expect(await (await asApp('GET', '/jobs')).json()).toMatchObject({ counts: { draft: 1 } });

  await standIn.expireAccessTokens();
  expect((await asApp('GET', '/jobs')).status).toBe(401);
  expect((await standIn.requests()).map(({ method }) => method)).toEqual(['GET', 'POST', 'GET', 'GET']);
});
