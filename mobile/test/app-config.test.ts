import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP = path.resolve(__dirname, '..');
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** What Expo generates and links for a build that is given these Firebase files. */
function build(serverUrl, files = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'firebase-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
  const env = { ...process.env, SERVER_URL: serverUrl, FIREBASE_DIR: folder };
  const run = (...command) =>
    JSON.parse(execFileSync(process.execPath, [...command, '--json'], { cwd: APP, env, encoding: 'utf8' }));
  const linked = (platform) =>
    Object.keys(
      run(require.resolve('expo/bin/autolinking'), 'react-native-config', '--platform', platform)
        .dependencies,
    ).filter((name) => name.includes('firebase'));
  try {
    const config = run('../scripts/expo.js', 'config', '--type', 'introspect');
    const { android, ios } = config._internal.modResults;
    const linkedFirebase = { android: linked('android'), ios: linked('ios') };
    return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist, linkedFirebase };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

describe('a build without Firebase files', () => {
  let built;
  beforeAll(() => {
    built = build('https://hiring.example');
  });

  test('can ask both systems whether WhatsApp and a dialler are there', () => {
    const intents = built.manifest.queries.flatMap((query) => query.intent);
    expect(
      intents.map(({ action, data }) => [action[0].$['android:name'], data[0].$['android:scheme']]),
    ).toEqual(
      expect.arrayContaining([
        ['android.intent.action.VIEW', 'whatsapp'],
        ['android.intent.action.VIEW', 'tel'],
      ]),
    );
    expect(built.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp', 'tel']);
  });

  test('asks only for the permissions that the app uses', () => {
    const asked = built.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE']);
    expect(
      Object.keys(built.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    ).toEqual([]);
  });

  test('keeps phone numbers out of backups and off unencrypted connections', () => {
    expect(built.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
    expect(built.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('knows its server and holds no Firebase', () => {
    expect(built.config.extra.serverUrl).toBe('https://hiring.example');
    expect(built.config.plugins.filter((plugin) => FIREBASE.includes(plugin))).toEqual([]);
    expect(built.linkedFirebase).toEqual({ android: [], ios: [] });
  });
});

test("Android's Firebase file brings Firebase into Android alone", () => {
  const { config, linkedFirebase } = build('https://hiring.example', { 'google-services.json': '{}' });
  expect(config.plugins).toEqual(expect.arrayContaining(FIREBASE));
  expect(config.android.googleServicesFile).toMatch(/google-services\.json$/);
  expect(linkedFirebase).toEqual({ android: FIREBASE, ios: [] });
});
