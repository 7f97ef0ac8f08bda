import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './firebase-files';

const APP_ID = 'app.parttimehiring.employer';
const NAVY = '#121358';
const serverUrl = process.env.SERVER_URL;

/** Android 11 and iOS say that an app is missing unless its scheme is declared. */
const CONTACT_SCHEMES = ['whatsapp', 'tel'];

const androidPermissions = (...names: string[]): string[] =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Part Time Hiring',
  slug: 'part-time-hiring',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      LSApplicationQueriesSchemes: CONTACT_SCHEMES,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: NAVY },
    // The cache holds workers' phone numbers.
    allowBackup: false,
    permissions: androidPermissions('INTERNET', 'ACCESS_NETWORK_STATE', 'POST_NOTIFICATIONS', 'VIBRATE'),
    // Expo's template and libraries ask for these, for features that the app does not use.
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'RECEIVE_BOOT_COMPLETED',
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ),
  },
  web: { output: 'single', favicon: './assets/mark.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  extra: { serverUrl },
  plugins: [
    // Its backup rules also keep the cache out of a phone-to-phone transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: NAVY }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: NAVY, defaultChannel: 'default' },
    ],
    [
      'expo-build-properties',
      {
        android: {
          manifestQueries: {
            intent: CONTACT_SCHEMES.map((scheme) => ({ action: 'VIEW', data: { scheme } })),
          },
          usesCleartextTraffic: serverUrl?.startsWith('http:') ?? false,
        },
        // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
        ios: firebaseFiles.ios ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ...(firebaseFiles.android || firebaseFiles.ios
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
};

export default config;
