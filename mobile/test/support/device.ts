import { pushSystem } from './push-mock';

/** The phone that the app runs on in a test. It outlives the app, as a real one does. */
const unboxed = () => ({
  serverUrl: '',
  locale: 'en-IN',
  storage: new Map(),
  keychain: new Map(),
  connection: { isConnected: true, isInternetReachable: null },
  connectionListeners: new Set(),
  appStateListeners: new Set(),
  hasWhatsApp: true,
  hasDialler: true,
  /** Some phones throw when asked about a scheme that they cannot open. */
  throwsOnUnknownScheme: false,
  openedLinks: [],
  clipboard: '',
  videoPlayers: [],
  push: pushSystem(),
});

export const device = {
  ...unboxed(),
  /** Counts the app's lives. What a killed app still tries to do has no effect. */
  life: 0,
};

export function resetDevice() {
  Object.assign(device, unboxed());
}
