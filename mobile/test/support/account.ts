import { Platform } from 'react-native';
import { act, fill, screen, server, tap, user, waitFor } from './app';
import { device } from './device';

export const calls = async (path) => (await server.requests()).filter(({ url }) => url.includes(path));

export const everythingStored = () => JSON.stringify([...device.storage, ...device.keychain]);

export const tokensBecome = (employer, tokens) =>
  waitFor(async () => expect((await employer.call('GET', '/account')).pushTokens).toEqual(tokens));

export async function openMatches(job) {
  await user.press(await screen.findByText(job.title));
  await tap(/^Smart Matches/, 'tab');
}

export async function signOut() {
  await tap('Menu');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('Mobile number');
}

export async function deleteAccount(word = 'DELETE') {
  await tap('Menu');
  await tap('Delete account');
  await fill('Type DELETE to confirm', word);
  await tap('Delete');
}

/** The server's newest push, as each platform's half of expo-notifications hands it to JavaScript. */
export async function receivePush() {
  await waitFor(async () => expect(await server.pushes()).not.toEqual([]));
  const { title, message, data } = (await server.pushes()).at(-1);
  const payload = Platform.OS === 'ios' ? { data: data.body } : { dataString: JSON.stringify(data.body) };
  const notification = { request: { identifier: message, content: { title, body: message, ...payload } } };
  device.push.tray.push(notification);
  await act(async () => device.push.events.emit('received', notification));
  return notification;
}

export async function tapPush(notification) {
  device.push.lastResponse = { notification };
  await act(async () => device.push.events.emit('response', { notification }));
}
