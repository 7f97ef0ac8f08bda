import { calls, deleteAccount, everythingStored, signOut } from './support/account';
import {
  act,
  fill,
  launchApp,
  launchAs,
  screen,
  server,
  setConnection,
  signInByCode,
  tap,
  waitFor,
} from './support/app';
import { goOffline, jobWith, letCacheBeStored } from './support/applicants';
import { device } from './support/device';

test('Edit profile asks before losing changes, and saves them', async () => {
  await launchAs(await server.signIn());
  await tap('Menu');
  await tap('Edit profile');
  await fill('Your name', 'Sample Dhaba');
  await tap('Back');
  await tap('Cancel');
  await tap('Save');
  expect(await screen.findByText(/^Sample Dhaba/)).toBeOnTheScreen();
});

test('a toggle that fails moves back and offers Retry', async () => {
  const employer = await server.signIn();
  await launchAs(employer);
  await tap('Menu');
  await screen.findByRole('switch', { name: 'New Smart Matches', checked: true });
  await server.fault({ method: 'PATCH', path: '/account', times: 1, status: 500 });
  await tap('New Smart Matches', 'switch');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('switch', { name: 'New Smart Matches' })).toBeChecked();
  await tap('Retry');
  await waitFor(async () => expect((await employer.call('GET', '/account')).notifyMatches).toBe(false));
});

test('a sign-out made offline revokes both tokens at a later launch', async () => {
  device.push.permission = 'granted';
  const employer = await server.signIn();
  const otherPhone = await server.signIn({ phone: employer.phone });
  const tokens = async () => (await otherPhone.call('GET', '/account')).pushTokens;
  await launchAs(employer);
  await waitFor(async () => expect(await tokens()).toHaveLength(1));
  await goOffline();
  await signOut();
  setConnection(true);
  await launchApp();
  await waitFor(async () => expect(await tokens()).toEqual([]));
  await expect(
    employer.call('POST', '/auth/refresh', { refreshToken: employer.refreshToken }),
  ).rejects.toMatchObject({ status: 401 });
  await waitFor(() => expect(everythingStored()).not.toContain(employer.refreshToken));
});

test('a second account on the phone sees nothing of the first', async () => {
  const { employer } = await jobWith(['Ravi Kumar'], { title: 'Night cook' });
  const second = await server.signIn();
  await launchAs(employer);
  await screen.findByText('Night cook');
  await letCacheBeStored();
  await signOut();
  await waitFor(() => expect(everythingStored()).not.toContain('Night cook'));
  await server.skipResendWait(second.phone);
  await signInByCode(second.phone);
  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('a connection that drops for half a second shows no banner', async () => {
  await launchAs(await server.signIn());
  await screen.findByRole('button', { name: 'Menu' });
  for (const [reachable, ms] of [
    [false, 500],
    [true, 1500],
  ]) {
    setConnection(true, reachable);
    await act(() => new Promise((resolve) => setTimeout(resolve, ms)));
    expect(screen.queryByText('Offline')).toBeNull();
  }
});

describe('deletion', () => {
  async function withDraft() {
    const employer = await server.signIn();
    const state = { [employer.employerId]: {} };
    device.storage.set('hiring.drafts', JSON.stringify({ state, version: 1 }));
    await launchAs(employer);
    return employer;
  }

  test('needs the word', async () => {
    await withDraft();
    await deleteAccount('DELET');
    expect(await screen.findByText('Type DELETE in capital letters.')).toBeOnTheScreen();
    expect((await calls('/account')).map(({ method }) => method)).not.toContain('DELETE');
  });

  test('clears the device even when its reply is lost', async () => {
    const { employerId } = await withDraft();
    await server.fault({ method: 'DELETE', path: '/account', loseReply: true });
    await deleteAccount();
    await screen.findByLabelText('Mobile number');
    await waitFor(() => expect(everythingStored()).not.toContain(employerId));
  });

  test('that fails offers Retry and loses nothing, also after a sign-out', async () => {
    const { employerId } = await withDraft();
    await server.fault({ method: 'DELETE', path: '/account', status: 500 });
    await deleteAccount();
    await screen.findByRole('button', { name: 'Retry' });
    await launchApp();
    await signOut();
    expect(device.storage.get('hiring.drafts')).toContain(employerId);
  });
});
