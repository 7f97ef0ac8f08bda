import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Part Time Hiring',
  slug: 'part-time-hiring',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.parttimehiring.employer' },
  android: { package: 'app.parttimehiring.employer' },
  web: { output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { serverUrl: process.env.SERVER_URL },
  plugins: [['expo-secure-store', { faceIDPermission: false }], 'expo-localization'],
};

export default config;
