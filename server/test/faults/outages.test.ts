import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { nextPhone } from '../support/samples';
import { eventually, times, useDeployment } from './deployment';

const site = useDeployment();
const requestCode = (index: number, phone: string) =>
  site.call(index, '', 'POST', '/auth/otp/request', { phone });

/** Has 40 workers apply through both servers, each retrying until answered, with `disaster` in the middle. */
async function applyThrough(disaster: () => Promise<unknown>) {
  const jobId = await (await site.signIn()).postJob({ category: 'driver' });
  const waiting = await times(40, (index) => site.addWorker(index));
  const acknowledged: string[] = [];
  let failures = 0;
  let recovery: Promise<unknown> | undefined;

  await times(8, async (index) => {
    for (let workerId; (workerId = waiting.pop());) {
      const answer = await site
        .companion(index, 'POST', `/jobs/${jobId}/applications`, { workerId })
        .catch(() => null);
      if (answer && answer.status < 300) acknowledged.push(answer.body.id);
      else {
        failures++;
        waiting.push(workerId);
        await sleep(300);
      }
      if (acknowledged.length >= 10) recovery ??= disaster();
    }
  });
  await recovery;

  expect(failures).toBeGreaterThan(0);
  const stored = await site.sql(
    `select a.id, count(n.id)::int as notifications from applications a
     left join notifications n on (n.job_id, n.worker_id, n.kind) = (a.job_id, a.worker_id, 'new_applicant')
     where a.job_id = $1 group by a.id order by a.id`,
    [jobId],
  );
  expect(stored).toEqual(acknowledged.sort().map((id) => ({ id, notifications: 1 })));
  expect(stored).toHaveLength(40);
}

test.each([
  ['is down', (response: ServerResponse) => response.destroy()],
  ['never answers', () => {}],
  ['answers nonsense', (response: ServerResponse) => response.socket!.end('nonsense')],
  ['refuses', (response: ServerResponse) => response.writeHead(403).end()],
])('an SMS gateway that %s is a clear error, uses up no wait and is not quoted', async (_, misbehave) => {
  const phone = nextPhone();
  site.gateways.misbehave = misbehave;
  expect(await requestCode(0, phone)).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
  site.gateways.misbehave = undefined;
  expect((await requestCode(1, phone)).status).toBe(204);
  expect(site.log.join('')).toContain('The SMS gateway');
  expect(site.log.join('')).not.toMatch(new RegExp(`gateway-password|${phone.slice(3)}`));
});

test('a push outlasts a gateway that is down', async () => {
  const { as, postJob } = await site.signIn();
  await as(0, 'POST', '/account/push-tokens', { token: 'device', platform: 'android' });
  const [jobId, workerId] = [await postJob({ category: 'driver' }), await site.addWorker(0)];
  site.gateways.misbehave = (response) => {
    site.gateways.misbehave = undefined;
    response.destroy();
  };
  await site.companion(0, 'POST', `/jobs/${jobId}/applications`, { workerId });
  await site.idle();
  expect(site.gateways.pushes).toMatchObject([{ data: { body: { jobId, workerId } } }]);
});

test('SIGTERM lets a request in hand finish, then the server exits cleanly', async () => {
  const held = new Promise<ServerResponse>((resolve) => (site.gateways.misbehave = resolve));
  const answer = requestCode(0, nextPhone());
  const gatewayReply = await held;
  site.gateways.misbehave = undefined;
  const exit = site.signal(0, 'SIGTERM');
  await eventually(() => expect(site.call(0, '', 'GET', '/health')).rejects.toThrow());
  gatewayReply.end();
  expect([(await answer).status, await exit]).toEqual([204, 0]);
  await site.start(0);
});

test('kill -9 in mid-load loses nothing that was acknowledged, and doubles nothing', async () => {
  await applyThrough(async () => {
    await site.signal(0, 'SIGKILL');
    await site.start(0);
  });
});

test('a database crash in mid-load loses nothing, and the servers and their queue recover unaided', async () => {
  await applyThrough(async () => {
    await site.cluster.crash();
    expect((await site.call(0, '', 'GET', '/health')).status).toBe(503);
    await site.cluster.start();
  });
  await times(2, site.healthy);
  // This includes the tasks that were in hand at either disaster, which first have to expire.
  await site.idle();
  expect(await site.sql('select 1 from notifications where awaits_push')).toEqual([]);
}, 200_000);
