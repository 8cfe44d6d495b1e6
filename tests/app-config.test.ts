import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { LANGUAGES } from '@/lib/i18n/languages';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the native files that `expo prebuild` would generate for an EAS build profile. */
function introspectConfig(profile) {
  const profileEnvironment = require('../eas.json').build[profile].env;
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: '',
        ...profileEnvironment,
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

function getPermissions({ android }, { isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe.each(['preview', 'production'])('the %s build', (profile) => {
  let config;

  beforeAll(() => {
    config = introspectConfig(profile);
  });

  test.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s, even if a library declares it',
    (permission) => {
      expect(getPermissions(config, { isBlocked: true })).toContain(permission);
    },
  );

  test('declares no location or other unexpected Android permission', () => {
    expect(getPermissions(config, { isBlocked: false }).sort()).toEqual([
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps the camera permission that the libraries declare', () => {
    expect(getPermissions(config, { isBlocked: true })).not.toContain('CAMERA');
  });

  test('can ask only for the camera and photos on iOS', () => {
    const keys = Object.keys(config.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test("turns off Android's cloud backup", () => {
    expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("raises Android's storage limit", () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
  });

  test('declares every language', () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

test('the development build can reach Metro', () => {
  expect(getPermissions(introspectConfig('development'), { isBlocked: false })).toContain(
    'INTERNET',
  );
});
