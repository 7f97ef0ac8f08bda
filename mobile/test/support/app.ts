import path from 'node:path';
import type * as Library from '@testing-library/react-native/pure';
import { startStandIn } from '../../../server/test/stand-in/client';
import { controlFaults } from './controls';
import { device, resetDevice } from './device';

// These belong to the running app: every launch loads React and the testing library afresh.
export let screen: typeof Library.screen;
export let user: ReturnType<typeof Library.userEvent.setup>;
export let { act, fireEvent, waitFor, within } = {} as typeof Library;

export let server: Awaited<ReturnType<typeof startStandIn>>;

beforeAll(async () => {
  // Answers from a real server arrive whenever they do, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startStandIn(path.resolve(__dirname, '../../..'));
});

beforeEach(async () => {
  resetDevice();
  device.serverUrl = server.url;
  await server.reset();
});

afterEach(() => {
  const faults = unmount ? controlFaults(screen.UNSAFE_root) : [];
  killApp();
  expect(faults).toEqual([]);
});
afterAll(() => server.stop());

let unmount: (() => void) | undefined;

/** Ends the app as the system does: only what it has already stored survives. */
export function killApp() {
  device.life += 1;
  unmount?.();
  unmount = undefined;
  device.connectionListeners.clear();
  device.appStateListeners.clear();
}

/** A cold start, with nothing in memory. */
export async function launchApp() {
  killApp();
  jest.resetModules();
  const library = require('@testing-library/react-native/pure');
  expect.extend(require('@testing-library/react-native/matchers'));
  library.configure({ asyncUtilTimeout: 20_000 });
  ({ act, fireEvent, waitFor, within } = library);
  user = library.userEvent.setup();
  ({ unmount } = library.render(require('react').createElement(require('@/App').App)));
  ({ screen } = library);
  await act(async () => {});
}

/** Leaves `employer`, from `server.signIn()`, signed in on the device, and launches the app. */
export async function launchAs({ employerId, accessToken, refreshToken }) {
  const session = { employerId, accessToken, refreshToken, isNew: false };
  device.keychain.set('hiring.session', JSON.stringify({ state: { session }, version: 1 }));
  await launchApp();
}

/** Every tap also holds the screen to what a screen reader needs, as the end of every test does. */
export async function tap(name, role = 'button') {
  const { StyleSheet } = require('react-native');
  const isDeaf = (element) =>
    element && (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' || isDeaf(element.parent));
  await screen.findByRole(role, { name });
  // As a person does, this waits out the moment in which buttons ignore a double tap.
  await waitFor(() => expect(isDeaf(screen.getByRole(role, { name }))).toBeFalsy());
  expect(controlFaults(screen.UNSAFE_root)).toEqual([]);
  await user.press(screen.getByRole(role, { name }));
}

/** Puts the whole text in at once, as a paste or autofill does. */
export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInByCode(phone) {
  await fill('Mobile number', phone);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await fill('Code', await server.codeFor(phone));
}

export function setConnection(isConnected, isInternetReachable = isConnected) {
  device.connection = { isConnected, isInternetReachable };
  device.connectionListeners.forEach((listener) => listener(device.connection));
}

/** `background` when another app, such as the dialler, comes in front; `active` on return. */
export async function setAppState(state) {
  await act(async () => device.appStateListeners.forEach((listener) => listener(state)));
}
