import Constants from 'expo-constants';

/** The `SERVER_URL` that the app was built with. */
export function serverAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof address !== 'string') throw new Error('This app was built without SERVER_URL.');
  return address.replace(/\/$/, '');
}
