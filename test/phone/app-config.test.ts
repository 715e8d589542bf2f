import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '@/package-lock.json';

import { describePlatform } from './support/platform';

const ROOT_DIRECTORY = path.dirname(require.resolve('@/app.json'));

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

/** Gradle merges these into the app's manifest. Introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

function listAppPermissions({ isRemoved }) {
  return nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

function getApplicationElement() {
  return nativeConfig.android.manifest.manifest.application[0];
}

describePlatform('android', () => {
  test('requests only the permissions for the network, the reminder and haptics', () => {
    const removedNames = listAppPermissions({ isRemoved: true });
    const declaredNames = [
      ...listAppPermissions({ isRemoved: false }),
      ...listLibraryPermissions(),
    ];

    expect(new Set(declaredNames.filter((name) => !removedNames.includes(name)))).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test('removes the push, badge and referrer permissions that Maven dependencies add', () => {
    expect(listAppPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'android.permission.READ_APP_BADGE',
        'android.permission.WAKE_LOCK',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ]),
    );
  });

  test('does not initialize Firebase Messaging', () => {
    expect(getApplicationElement()['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('includes the stored data in backups', () => {
    expect(getApplicationElement().$['android:allowBackup']).toBe('true');
  });

  test('raises the storage limit to 512 MB', () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('does not mirror the layout under a right-to-left system language', () => {
    expect(getApplicationElement().$['android:supportsRtl']).toBe('false');
  });
});

describePlatform('ios', () => {
  test('has no entitlement', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });

  test('declares no protected resource and no background mode', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
  });

  test('keeps App Transport Security on', () => {
    expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('includes the stored data in backups', () => {
    expect(nativeConfig.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});
