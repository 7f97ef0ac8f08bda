import { cities } from '@hiring/domain/cities';
import { CATEGORIES } from '@hiring/domain/roles';
import { workerProfile } from '@hiring/domain/schemas/worker';
import { expect, test } from 'vitest';
import { addSampleWorkers } from '../src/demo/demo';
import { countSampleWorkers, loadSampleWorkersOnce } from '../src/demo/queries';
import { actAsWorkers, APPLICANTS_PER_JOB, DEMO_PACE } from '../src/demo/sample-activity';
import { serveSampleVideo } from '../src/demo/sample-video';
import { sampleWorkers } from '../src/demo/sample-workers';
import { useServer } from './support/harness';

const server = useServer({ extend: ({ api }) => serveSampleVideo(api) });
const AT_ONCE = { applySeconds: () => -1, answerSeconds: -1 };

test('sample workers live in every city, and only their numbers would be refused', () => {
  const workers = sampleWorkers();
  expect(new Set(workers.map(({ cityId }) => cityId)).size).toBe(cities.length);
  for (const worker of workers) {
    expect(worker.phone).toMatch(/^\+9100000\d{5}$/);
    const { error } = workerProfile.safeParse({ ...worker, videoUrl: null });
    expect(error?.issues.map(({ path }) => path)).toEqual([['phone']]);
  }
});

test('they are loaded once, with pay guidance for every role in every NCR city', async () => {
  await loadSampleWorkersOnce(server.db);
  await loadSampleWorkersOnce(server.db);
  expect(await countSampleWorkers(server.db)).toBe(sampleWorkers().length);

  const employer = await server.signIn();
  for (const { id } of cities.filter(({ regionGroup }) => regionGroup === 'NCR')) {
    for (const category of CATEGORIES) {
      const { percentiles } = await employer.ok('GET', `/pay-asks?category=${category}&cityId=${id}`);
      expect(percentiles, `${category} in ${id}`).toHaveLength(100);
    }
  }
});

test('a couple of dozen apply with a mix of scores, in the largest city and the smallest', async () => {
  await loadSampleWorkersOnce(server.db);
  const employer = await server.signIn();
  const jobs = [await employer.postJob(), await employer.postJob({ cityId: cities.at(-1)!.id })];
  for (let round = 0; round < APPLICANTS_PER_JOB + 2; round++) await actAsWorkers(server.db, AT_ONCE);

  for (const job of jobs) {
    const { counts } = await employer.ok('GET', `/jobs/${job.id}/applicants`);
    expect(counts.all).toBe(APPLICANTS_PER_JOB);
    for (const some of [counts.strong, counts.recommended]) {
      expect(some).toBeGreaterThan(0);
      expect(some).toBeLessThan(counts.all);
    }
  }
});

test('invites and video requests are answered, but not at once', async () => {
  await loadSampleWorkersOnce(server.db);
  const employer = await server.signIn();
  const job = await employer.postJob();
  const { items } = await employer.ok('GET', `/jobs/${job.id}/matches`);
  const { workerId } = items.find(({ worker }) => worker.videoUrl === null);
  await employer.ok('POST', `/jobs/${job.id}/invites`, { workerId });
  await employer.ok('POST', '/video-requests', { jobId: job.id, workerId });
  const profile = () => employer.ok('GET', `/jobs/${job.id}/workers/${workerId}`);

  await actAsWorkers(server.db, DEMO_PACE);
  expect(await profile()).toMatchObject({ invited: true, application: null, worker: { videoUrl: null } });

  await actAsWorkers(server.db, AT_ONCE);
  const { application, worker } = await profile();
  expect(application).toMatchObject({ source: 'invited', status: 'applied' });
  // iOS plays only from a server that answers ranges.
  const clip = await server.call('GET', worker.videoUrl, undefined, { headers: { range: 'bytes=0-1' } });
  expect(clip).toMatchObject({ status: 206, headers: { 'content-type': 'video/mp4' } });
});

test('they refuse to load in production', async () => {
  const context = {
    ...server.context,
    settings: { ...server.context.settings, mode: 'production' as const },
  };
  await expect(addSampleWorkers({ ...server, context })).rejects.toThrow('production');
  expect(await countSampleWorkers(server.db)).toBe(0);
});
