import { expect, test } from 'vitest';
import { readProductionSettings } from '../src/settings';
import { SECRETS } from './support/harness';

const complete = {
  ...SECRETS,
  DATABASE_URL: 'postgres://db.test/hiring',
  SMS_GATEWAY_URL: 'http://sms.test/send?to={to}&code={code}',
  TRUST_PROXY: 'none',
};

test('production has the documented defaults', () => {
  expect(readProductionSettings({ ...complete, PORT: '', TRUST_PROXY: '10.0.0.0/8, ::1' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    requestsPerMinute: 600,
    codeLimits: { numberAndAddress: 10, number: 30, address: 300 },
    trustedProxies: ['10.0.0.0/8', '::1'],
    pushGatewayUrl: undefined,
  });
});

test('every missing setting is named at once', () => {
  for (const name of Object.keys(complete))
    expect(() => readProductionSettings({})).toThrow(`${name} is required`);
});

test.each([
  ['AUTH_SECRET', 'too-short'],
  ['AUTH_SECRET', 'a'.repeat(40)],
  ['COMPANION_API_KEY', SECRETS.AUTH_SECRET],
  ['DATABASE_URL', 'mysql://db.test'],
  ['SMS_GATEWAY_URL', 'http://sms.test/send?to={to}'],
  ['PUSH_GATEWAY_URL', 'gorush:8088'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name, without quoting it', (name, value) => {
  const read = () => readProductionSettings({ ...complete, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(value);
});
