import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { everythingStored } from './support/database';
import { useServer } from './support/harness';
import { sampleJob } from './support/samples';

const server = useServer();

test('an account is new, and cannot post, until it has a name and a city', async () => {
  const { phone, ok, call } = await server.signIn({ profile: null });
  expect((await ok('PATCH', '/account', { notifyMatches: false })).isNew).toBe(true);
  expect((await call('POST', '/jobs', sampleJob())).body.code).toBe('profile_required');
  expect((await server.signIn({ phone, profile: null })).isNew).toBe(true);

  const saved = await ok('PATCH', '/account', {
    name: '  Meena  Rao ',
    type: 'household',
    businessName: '',
    city: 'delhi',
  });
  expect(saved).toMatchObject({ name: 'Meena Rao', businessName: null, notifyMatches: false, isNew: false });
  expect(await ok('PATCH', '/account', { phone: '+919999999999' })).toEqual(saved);
  expect((await server.signIn({ phone, profile: null })).isNew).toBe(false);
});

test('a bad profile names its fields', async () => {
  const { call } = await server.signIn();
  const { status, body } = await call('PATCH', '/account', { name: ' ', city: 'atlantis' });
  expect(status).toBe(400);
  expect(body.fields).toEqual({ name: 'Enter your name.', city: 'Choose a city from the list.' });
});

test('a push token belongs to one account at a time, and an account keeps ten', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  for (const { ok } of [first, second, second])
    await ok('POST', '/account/push-tokens', { token: 'shared', platform: 'ios' });
  expect((await first.ok('GET', '/account')).pushTokens).toEqual([]);
  expect((await second.ok('GET', '/account')).pushTokens).toEqual(['shared']);

  for (let n = 0; n < 10; n++)
    await second.ok('POST', '/account/push-tokens', { token: `t${n}`, platform: 'ios' });
  const { pushTokens } = await second.ok('GET', '/account');
  expect(pushTokens).toHaveLength(10);
  expect(pushTokens).not.toContain('shared');
});

test('deletion leaves no trace in any table, ends every sign-in, and spares other accounts', async () => {
  const [applicant, invited, late] = [
    await server.addWorker(),
    await server.addWorker(),
    await server.addWorker(),
  ];
  const neighbour = await server.signIn();
  const neighboursJob = await neighbour.postJob();
  await server.apply(neighboursJob.id, applicant.id);

  const profile = { name: 'Leaver Name', businessName: 'Leaver Dhaba', city: 'noida' };
  const leaver = await server.signIn({ profile });
  const secondPhone = await server.signIn({ phone: leaver.phone, profile });
  await leaver.ok('POST', '/account/push-tokens', { token: 'Leaver-token', platform: 'android' });
  const job = await leaver.postJob({
    title: 'Leaver title',
    locality: 'Leaver lane',
    description: 'Leaver words',
  });
  const draft = await leaver.ok('POST', '/jobs', sampleJob({ title: 'Leaver draft' }));
  const application = await server.apply(job.id, applicant.id);
  const contactId = randomUUID();
  await leaver.ok('PATCH', `/applications/${application.id}`, { status: 'hired', note: 'Leaver note' });
  await leaver.ok('POST', `/jobs/${job.id}/contacts`, {
    id: contactId,
    workerId: applicant.id,
    channel: 'call',
  });
  await leaver.ok('POST', `/jobs/${job.id}/invites`, { workerId: invited.id });
  await leaver.ok('GET', `/jobs/${job.id}/workers/${invited.id}`);
  await leaver.ok('POST', '/video-requests', { jobId: job.id, workerId: invited.id });
  await server.sql(`insert into pgboss.archive select *, now() from pgboss.job`);
  await server.apply(job.id, late.id);
  await server.call('POST', '/auth/otp/request', { phone: leaver.phone });

  const { authUserId } = await leaver.ok('GET', '/account');
  const traces = [
    'Leaver',
    leaver.phone.slice(3),
    leaver.employerId,
    authUserId,
    job.id,
    draft.id,
    contactId,
  ];
  const tablesWithTraces = async () => {
    const lines = (await everythingStored(server.connection)).split('\n');
    return new Set(
      lines.filter((line) => traces.some((trace) => line.includes(trace))).map((line) => line.split(' ')[0]),
    );
  };
  expect([...(await tablesWithTraces())]).toEqual(
    expect.arrayContaining(['pgboss.job', 'pgboss.archive', 'public.contacts', 'public.matches']),
  );

  expect((await leaver.call('DELETE', '/account')).status).toBe(204);
  expect(await tablesWithTraces()).toEqual(new Set());
  expect(await server.sql('select 1 from sign_in_codes')).toEqual([]);
  expect(await server.sql('select 1 from refresh_tokens')).toHaveLength(1);
  expect(await server.sql('select note from applications where job_id is null')).toEqual(
    Array(3).fill({ note: null }),
  );

  expect((await secondPhone.call('GET', '/jobs')).status).toBe(401);
  expect(
    (await server.call('POST', '/auth/refresh', { refreshToken: secondPhone.refreshToken })).status,
  ).toBe(401);
  expect((await neighbour.ok('GET', `/jobs/${neighboursJob.id}`)).applicantCount).toBe(1);
});

test('signing in after deletion starts afresh', async () => {
  const { phone, employerId, ok, postJob } = await server.signIn();
  await postJob();
  await ok('DELETE', '/account');
  const again = await server.signIn({ phone, profile: null });
  expect(again.isNew).toBe(true);
  expect(again.employerId).not.toBe(employerId);
  expect((await again.ok('GET', '/jobs')).items).toEqual([]);
});
