import { fireEvent, launchAs, screen, server, waitFor } from './support/app';

const mockReports = [];
let mockIsBroken = false;

// As the real library does, it puts its own handler in front of the one that it finds.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    const next = globalThis.ErrorUtils.getGlobalHandler();
    globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
      mockReports.push(error);
      next(error, isFatal);
    });
  },
  recordError: (_, error) => mockReports.push(error),
}));

jest.mock('expo-font', () => ({
  loadAsync: async () => {},
  isLoaded() {
    if (mockIsBroken) throw new TypeError('No font for Ravi Kumar');
    return true;
  },
}));

const systemHandler = jest.fn();
const sent = () => mockReports.map(({ message, stack }) => message + stack).join();

async function launchWithCrashlytics() {
  await launchAs(await server.signIn());
  const { TurboModuleRegistry } = require('react-native');
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (/Crashlytics/.test(name) ? {} : get(name)));
  await screen.findByRole('button', { name: 'Menu' });
}

beforeEach(() => {
  mockReports.length = 0;
  let handler = systemHandler;
  globalThis.ErrorUtils = {
    ...globalThis.ErrorUtils,
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('an uncaught error reaches Crashlytics and the system without its message', async () => {
  await launchWithCrashlytics();
  require('@/services/crash-reports').startCrashReports();
  for (const count of [1, 2]) {
    globalThis.ErrorUtils.getGlobalHandler()(new TypeError('Ravi Kumar\n  at +919876543210'), true);
    await waitFor(() => expect(systemHandler).toHaveBeenCalledTimes(count));
  }
  expect(systemHandler.mock.calls).toEqual(mockReports.map((error) => [error, true]));
  expect(sent()).toMatch(/TypeError[^]*crash-reports\.test/);
  expect(sent()).not.toMatch(/Ravi|9876543210/);
});

test('a failed call is reported by its route alone', async () => {
  await launchWithCrashlytics();
  await server.fault({ path: '/applicants', status: 503 });
  const path = '/jobs/0b0e2c1e-6f0a-4c57-9d52-1c5a3c1f7a10/applicants';
  await require('@/services/http')
    .request('GET', path, { query: { q: 'Ravi' } })
    .catch(() => {});
  await waitFor(() =>
    expect(mockReports.map(({ message }) => message)).toEqual(['GET /jobs/:id/applicants failed: 503']),
  );
});

test('a screen that crashes is reported, and Retry leads back to Jobs', async () => {
  await launchWithCrashlytics();
  mockIsBroken = true;
  fireEvent.press(screen.getByRole('button', { name: 'Menu' }));
  await screen.findByText('Something went wrong');
  mockIsBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  expect(mockReports.map(({ message }) => message)).toEqual(['TypeError']);
});
