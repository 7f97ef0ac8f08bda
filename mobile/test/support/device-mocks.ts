import { randomUUID as mockUuid } from 'node:crypto';
import { device as mockDevice } from './device';

// Every launch loads these modules afresh, so a factory sees the life that it belongs to.
function mockLifeCheck() {
  const { life } = mockDevice;
  return () => life === mockDevice.life;
}

jest.mock('@react-native-async-storage/async-storage', () => {
  const isAlive = mockLifeCheck();
  return {
    getItem: async (key) => mockDevice.storage.get(key) ?? null,
    setItem: async (key, value) => void (isAlive() && mockDevice.storage.set(key, value)),
    removeItem: async (key) => void (isAlive() && mockDevice.storage.delete(key)),
  };
});

jest.mock('expo-secure-store', () => {
  const isAlive = mockLifeCheck();
  return {
    getItem: (key) => mockDevice.keychain.get(key) ?? null,
    setItem: (key, value) => void (isAlive() && mockDevice.keychain.set(key, value)),
    deleteItemAsync: async (key) => void (isAlive() && mockDevice.keychain.delete(key)),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockDevice.connectionListeners.add(listener);
    listener(mockDevice.connection);
    return () => mockDevice.connectionListeners.delete(listener);
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener(event, listener) {
      if (event === 'change') mockDevice.appStateListeners.add(listener);
      return { remove: () => mockDevice.appStateListeners.delete(listener) };
    },
  },
}));

jest.mock('expo-constants', () => {
  const isAlive = mockLifeCheck();
  return {
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
      get expoConfig() {
        return { extra: { serverUrl: isAlive() ? mockDevice.serverUrl : 'killed:' } };
      },
    },
  };
});

jest.mock('expo-linking', () => require('./linking-mock').linkingOn(mockDevice));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => {} }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((mockDevice.clipboard = text)),
}));
jest.mock('expo-video', () => require('./video-mock').videoOn(mockDevice));
// The presets pretend to be Expo Go, which has no pushes.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-notifications', () => require('./push-mock').notificationsOn(mockDevice));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: mockDevice.locale }] }));
jest.mock('expo-crypto', () => ({ randomUUID: mockUuid }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const nodeFetch = globalThis.fetch;
globalThis.fetch = (...call) =>
  mockDevice.connection.isConnected
    ? nodeFetch(...call)
    : Promise.reject(new TypeError('Network request failed'));
