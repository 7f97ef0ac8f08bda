import { expect, test } from 'vitest';
import { nextPhone } from '../support/samples';
import { times, useDeployment } from './deployment';

const site = useDeployment();

/** How often each answer came: its refusal code, or `ok`. */
async function tally(count: number, request: (index: number) => ReturnType<typeof site.call>) {
  const counts: Record<string, number> = {};
  for (const { status, body } of await times(count, request)) {
    const answer = status < 300 ? 'ok' : body.code;
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}
const requestCode = (index: number, phone: string) =>
  site.call(index, '', 'POST', '/auth/otp/request', { phone });
const verify = (index: number, phone: string, code?: string) =>
  site.call(index, '', 'POST', '/auth/otp/verify', { phone, code });

test('racing requests send one code, which signs in once', async () => {
  const phone = nextPhone();
  expect(await tally(12, (index) => requestCode(index, phone))).toEqual({ ok: 1, resend_too_soon: 11 });
  const code = site.gateways.codeFor(phone);
  expect(await tally(12, (index) => verify(index, phone, code))).toEqual({ ok: 1, code_expired: 11 });
});

test('racing guesses get five tries', async () => {
  const phone = nextPhone();
  await requestCode(0, phone);
  const code = site.gateways.codeFor(phone);
  const wrong = code === '000000' ? '000001' : '000000';
  expect(await tally(30, (index) => verify(index, phone, wrong))).toEqual({
    wrong_code: 5,
    code_expired: 25,
  });
  expect((await verify(0, phone, code)).body.code).toBe('code_expired');
});

test('ten codes a day hold across servers', async () => {
  const phone = nextPhone();
  for (let index = 0; index < 10; index++) {
    await requestCode(index, phone);
    expect((await verify(index, phone, site.gateways.codeFor(phone))).status).toBe(200);
  }
  expect(await tally(2, (index) => requestCode(index, phone))).toEqual({ too_many_codes: 2 });
});

test('racing publishes stop at 20 active jobs', async () => {
  const { as, draft } = await site.signIn();
  const ids = await times(26, () => draft({ category: 'factory' }));
  expect(await tally(26, (index) => as(index, 'POST', `/jobs/${ids[index]}/publish`))).toEqual({
    ok: 20,
    too_many_active_jobs: 6,
  });
});

test('racing taps make one invite and one video request', async () => {
  const workerId = await site.addWorker(0);
  const { as, postJob } = await site.signIn();
  const jobIds = [await postJob(), await postJob()];
  expect(await tally(10, (index) => as(index, 'POST', `/jobs/${jobIds[0]}/invites`, { workerId }))).toEqual({
    ok: 1,
    already_invited: 9,
  });
  const ask = (index: number) => as(index, 'POST', '/video-requests', { workerId, jobId: jobIds[index % 2] });
  expect(await tally(10, ask)).toEqual({ ok: 1, already_requested: 9 });
});

test('racing workers stop at 50 matches a job, and racing views at 100 numbers a day', async () => {
  const { as, postJob } = await site.signIn();
  const skills = ['driver', 'helper', 'delivery'];
  const jobIds = await times(3, (index) => postJob({ category: skills[index] }));
  for (const skill of skills) await times(55, (index) => site.addWorker(index, { skills: [skill] }));
  await site.idle();

  const numbers = [];
  for (const jobId of jobIds) {
    const { items } = (await as(0, 'GET', `/jobs/${jobId}/matches?limit=100`)).body;
    expect(items).toHaveLength(50);
    const views = await times(40, (index) =>
      as(index, 'GET', `/jobs/${jobId}/workers/${items[index].workerId}`),
    );
    numbers.push(...views.map(({ body }) => body.worker.phone));
  }
  expect(numbers.filter(Boolean)).toHaveLength(100);
});

test('decisions, edits, withdrawals and a deletion that cross give no server error', async () => {
  const { as, postJob } = await site.signIn();
  const job = await postJob({ category: 'cleaning' });
  const applications = await times(12, async (index) => {
    const workerId = await site.addWorker(index, { skills: ['cleaning'] });
    return (await site.companion(index, 'POST', `/jobs/${job}/applications`, { workerId })).body;
  });
  const changes = applications.map(({ id }) => ({ id, status: 'shortlisted' }));
  const answers = await tally(48, (index) => {
    if (index === 40) return as(index, 'DELETE', '/account');
    if (index % 3 === 0)
      return as(index, 'PATCH', `/jobs/${job}/applications`, { changes: changes.reverse() });
    if (index % 3 === 1) return as(index, 'PATCH', `/jobs/${job}`, { payAmount: (680 + index) * 100 });
    return site.companion(index, 'DELETE', `/jobs/${job}/applications/${applications[index % 12].workerId}`);
  });
  expect(['ok', 'not_found', 'unauthorized']).toEqual(expect.arrayContaining(Object.keys(answers)));
  expect(await site.sql('select 1 from jobs where id = $1', [job])).toEqual([]);
});
