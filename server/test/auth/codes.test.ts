import { beforeEach, describe, expect, test } from 'vitest';
import { everythingStored } from '../support/database';
import { useServer } from '../support/harness';

const phone = '+919876543210';
const server = useServer({
  env: {
    CODES_PER_NUMBER_AND_ADDRESS_PER_DAY: '2',
    CODES_PER_NUMBER_PER_DAY: '3',
    CODES_PER_ADDRESS_PER_HOUR: '4',
  },
});
beforeEach(() => server.codes.clear());

const request = (typed = phone, remoteAddress?: string) =>
  server.call('POST', '/auth/otp/request', { phone: typed }, { remoteAddress });
const verify = (code = server.codes.get(phone)) => server.call('POST', '/auth/otp/verify', { phone, code });
const wrongCode = () => (server.codes.get(phone) === '000000' ? '000001' : '000000');
async function pass(seconds: number) {
  for (const table of ['counters', 'sign_in_codes']) {
    await server.sql(`update ${table} set expires_at = expires_at - interval '${seconds} seconds'`);
  }
}

test.each(['+91 98765 43210', '09876543210', '919876543210', '९८७६५४३२१०'])(
  '%s signs in as one number',
  async (typed) => {
    expect(await request(typed)).toMatchObject({ status: 204, body: undefined });
    const { body } = await verify();
    expect(body.isNew).toBe(true);
    const account = await server.callerWith(body.accessToken)('GET', '/account');
    expect(account.body).toMatchObject({ id: body.employerId, phone });
  },
);

test.each([
  ['1234567890', /start with 6/],
  ['+9112345678', /10 digits/],
  ['+14155552671', /Indian/],
])('%s is refused with the cause, and nothing is sent', async (typed, cause) => {
  const { status, body } = await request(typed);
  expect([status, body.code]).toEqual([400, 'invalid']);
  expect(body.fields.phone).toMatch(cause);
  expect(server.codes.size).toBe(0);
});

test('errors follow Accept-Language', async () => {
  const headers = { 'accept-language': 'hi-IN,en;q=0.8' };
  const { body } = await server.call('POST', '/auth/otp/request', { phone: '12' }, { headers });
  expect(body.message).toMatch(/\p{Script=Devanagari}/u);
  expect(body.fields.phone).toMatch(/\p{Script=Devanagari}/u);
});

describe('a code', () => {
  beforeEach(() => request());

  test('is stored with neither its digits nor its number', async () => {
    const stored = await everythingStored(server.connection);
    expect(stored).toContain('sign_in_codes');
    expect(stored).not.toMatch(new RegExp(`\\b${server.codes.get(phone)}\\b|9876543210`));
  });

  test('works once', async () => {
    expect((await verify()).status).toBe(200);
    expect(await verify()).toMatchObject({ status: 400, body: { code: 'code_expired' } });
  });

  test('survives four wrong tries', async () => {
    for (let tries = 0; tries < 4; tries++) {
      const { status, body } = await verify(wrongCode());
      expect([status, body.code, body.fields.code]).toEqual([400, 'wrong_code', body.message]);
    }
    expect((await verify()).status).toBe(200);
  });

  test('is dead after five', async () => {
    for (let tries = 0; tries < 5; tries++) await verify(wrongCode());
    expect((await verify()).body.code).toBe('code_expired');
  });

  test('lasts five minutes', async () => {
    await pass(280);
    expect((await verify(wrongCode())).body.code).toBe('wrong_code');
    await pass(21);
    expect((await verify()).body.code).toBe('code_expired');
  });

  test('can be sent again after 30 seconds, and early tries use up nothing', async () => {
    for (let tries = 0; tries < 3; tries++) {
      const { status, body, headers } = await request();
      expect([status, body.code]).toEqual([429, 'resend_too_soon']);
      expect(Number(headers['retry-after'])).toSatisfy((seconds) => seconds > 15 && seconds <= 30);
    }
    await pass(31);
    expect((await request()).status).toBe(204);
    expect((await verify()).status).toBe(200);
  });
});

describe('limits', () => {
  async function answersTo(requests: [string, string][]) {
    const answers = [];
    for (const [typed, address] of requests) {
      const { status, body } = await request(typed, address);
      answers.push(body?.code ?? status);
      await pass(31);
    }
    return answers;
  }

  test('one address cannot use up a number, and all addresses together are limited', async () => {
    const from = (...hosts: number[]) => hosts.map((host): [string, string] => [phone, `192.0.2.${host}`]);
    expect(await answersTo(from(1, 1, 1, 2, 3))).toEqual([204, 204, 'too_many_codes', 204, 'too_many_codes']);
    await pass(86_400);
    expect(await answersTo(from(1))).toEqual([204]);
  });

  test('an address is limited across numbers, and an IPv6 /64 is one address', async () => {
    const requests = [1, 2, 3, 4, 5].map((n): [string, string] => [`987654321${n}`, `2001:db8::${n}`]);
    expect(await answersTo(requests)).toEqual([204, 204, 204, 204, 'too_many_codes']);
  });

  test('a client cannot name its own address', async () => {
    const statuses = [];
    for (const n of [1, 2, 3, 4, 5]) {
      const headers = { 'x-forwarded-for': `192.0.2.${n}` };
      statuses.push(
        (await server.call('POST', '/auth/otp/request', { phone: `987654321${n}` }, { headers })).status,
      );
    }
    expect(statuses).toEqual([204, 204, 204, 204, 429]);
  });
});
