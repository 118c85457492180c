import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// Introspection runs every config plugin, so this sees the permissions that libraries add too.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']),
);
const { ios, android } = config._internal.modResults;

// The development client adds this description, and its build phase removes it from a release.
const DEVELOPMENT_ONLY_KEY = 'NSLocalNetworkUsageDescription';

const usageDescriptions = Object.entries(ios.infoPlist).filter(
  ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY_KEY,
);

test('iOS declares only the permissions that the app uses', () => {
  expect(usageDescriptions.map(([key]) => key).sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(usageDescriptions)('%s says what Wildweek does with the permission', (_key, text) => {
  expect(text).toMatch(/^Wildweek (uses|adds) /);
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('iOS may run the background task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
});

test('the app has its identifiers and URL scheme', () => {
  expect(config).toMatchObject({
    scheme: 'wildweek',
    ios: { bundleIdentifier: 'app.wildweek' },
    android: { package: 'app.wildweek' },
  });
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});
