import { execSync } from 'node:child_process';
import { LANGUAGES } from '@/constants/languages';

// The native projects' settings, as the config plugins would write them.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { android, ios } = JSON.parse(execSync('npx expo config --type introspect --json', { env }))._internal
  .modResults;

test('Android’s storage cap is raised', () =>
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  }));

test('iOS backs the data up', () => expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false));

test('no permission is asked for', () => {
  expect(
    android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove'),
  ).toEqual([]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('all 16 languages are declared, and the system leaves the mirroring to the app', () => {
  expect(ios.infoPlist.CFBundleLocalizations.map((tag) => tag.slice(0, 2))).toEqual([...LANGUAGES].sort());
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});
