import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import englishTexts from '../../apps/mobile/locales/en.json';
import frenchTexts from '../../apps/mobile/locales/fr.json';

function introspectConfig(apiUrl: string) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../../apps/mobile'),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

let ios;
let android;

beforeAll(() => {
  ({ ios, android } = introspectConfig('https://api.example.com'));
}, 60_000);

const listUsageKeys = (plist) =>
  Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

it('requests only the Android permissions in use', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_STEPS',
  ]);
});

it('describes only the iOS permissions in use', () => {
  expect(listUsageKeys(ios.infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSHealthShareUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('uses the English permission texts by default', () => {
  expect(ios.infoPlist).toMatchObject(englishTexts.ios);
});

it('has a French text for every iOS permission', () => {
  expect(listUsageKeys(frenchTexts.ios)).toEqual(listUsageKeys(ios.infoPlist));
});

it('runs nothing in the background on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('has the entitlements for Apple sign-in, HealthKit and universal links', () => {
  expect(ios.entitlements).toMatchObject({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.healthkit': true,
    'com.apple.developer.associated-domains': ['applinks:api.example.com'],
  });
});

it('opens the scheme and the e-mail links on Android', () => {
  const [activity] = android.manifest.manifest.application[0].activity;

  expect(activity['intent-filter'].flatMap((filter) => filter.data ?? []).map(({ $ }) => $)).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'aplomb' },
      { 'android:scheme': 'https', 'android:host': 'api.example.com', 'android:pathPrefix': '/open/' },
    ]),
  );
});

it.each(['', 'http://api.example.com'])('refuses a release build with the API address %j', (apiUrl) => {
  expect(() => introspectConfig(apiUrl)).toThrow(/needs an https address in EXPO_PUBLIC_API_URL/);
});
