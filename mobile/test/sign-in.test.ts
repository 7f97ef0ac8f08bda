import { calls } from './support/account';
import { fill, launchApp, launchAs, screen, server, setConnection, signInByCode, tap } from './support/app';
import { device } from './support/device';

const PHONE = '+919876543210';

async function askForCode(typed = PHONE) {
  await launchApp();
  await fill('Mobile number', typed);
  await tap('Send code');
}

test('a pasted number is read whole, and a code filled in at once is checked once', async () => {
  await askForCode('+91 ९८७६५ ४३२१०');
  expect(await screen.findByText('Sent by SMS to +91 98765 43210')).toBeOnTheScreen();
  const code = await server.codeFor(PHONE);
  await Promise.all([fill('Code', code), fill('Code', code)]);
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  expect(await calls('/auth/otp/verify')).toHaveLength(1);
});

test('a number that is no mobile is refused with the cause, and stays in the field', async () => {
  await askForCode('1234567890');
  expect(await screen.findByRole('alert')).toHaveTextContent(/not a mobile number/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('1234567890');
});

test('a wrong code shows an error, and the right one still works', async () => {
  await askForCode();
  await screen.findByLabelText('Code');
  const code = await server.codeFor(PHONE);
  await fill('Code', code === '047593' ? '047594' : '047593');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong code/);
  await fill('Code', code);
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('a code can still be entered after the phone has ended the app, until it expires', async () => {
  await askForCode();
  await screen.findByLabelText('Code');
  await launchApp();
  await fill('Code', await server.codeFor(PHONE));
  await screen.findByLabelText('Your name');
  expect(device.keychain.get('hiring.sent-code')).not.toContain(PHONE);

  device.keychain.clear();
  const sent = { phone: PHONE, resendAt: 0, expiresAt: Date.now() - 1 };
  device.keychain.set('hiring.sent-code', JSON.stringify({ state: { sent }, version: 1 }));
  await launchApp();
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('asking again inside 30 seconds keeps the timer running', async () => {
  await askForCode();
  await tap('Change number');
  await tap('Send code');
  expect(await screen.findByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
});

test('an unreachable server offers Retry', async () => {
  setConnection(false);
  await askForCode();
  await screen.findByText(/Could not reach the server/);
  setConnection(true);
  await tap('Retry');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('the profile names what is missing, and is asked for again until it is saved', async () => {
  await launchApp();
  await signInByCode(PHONE);
  await tap('Save');
  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a city from the list.')).toBeOnTheScreen();
  await launchApp();
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test("the language follows the phone's until one is chosen, also for the server's refusals", async () => {
  device.locale = 'hi-IN';
  await launchApp();
  await fill('मोबाइल नंबर', PHONE);
  await tap('कोड भेजें');
  await screen.findByLabelText('कोड');
  await fill('कोड', (await server.codeFor(PHONE)) === '000000' ? '000001' : '000000');
  expect(await screen.findByRole('alert')).toHaveTextContent(/कोड गलत है/);
  await tap('English', 'radio');
  await launchApp();
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

describe('an expired access token', () => {
  async function signedIn() {
    const employer = await server.signIn();
    await employer.postJob({ title: 'Night cook' });
    await launchAs(employer);
    await screen.findByText('Night cook');
    await server.expireAccessTokens();
    return require('@/services/http').request;
  }

  test('on three calls at once causes one refresh and three retries', async () => {
    const request = await signedIn();
    const answers = await Promise.all([1, 2, 3].map(() => request('GET', '/account')));
    expect(answers.map((account) => account.city)).toEqual(['noida', 'noida', 'noida']);
    expect(await calls('/auth/refresh')).toHaveLength(1);
  });

  test.each([{ status: 503 }, { status: 429 }, { loseReply: true }])(
    'survives a refresh that meets %j',
    async (fault) => {
      const request = await signedIn();
      await server.fault({ method: 'POST', path: '/auth/refresh', times: 1, ...fault });
      await expect(request('GET', '/account')).rejects.toMatchObject({ isPassing: true });
      await expect(request('GET', '/account')).resolves.toMatchObject({ city: 'noida' });
    },
  );

  test('leads to Sign-in when the refresh is refused too', async () => {
    await launchAs({ ...(await server.signIn()), accessToken: 'expired', refreshToken: 'revoked' });
    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    expect(await calls('/auth/refresh')).toHaveLength(1);
  });
});
