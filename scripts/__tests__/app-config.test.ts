import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';
import { expect, it } from 'vitest';

import lock from '../../package-lock.json';
import { ROOT } from '../processes';

/** What `expo prebuild` would write, worked out in memory. */
async function introspect(googleKey) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: googleKey },
    }
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  return { extra, manifest: android.manifest, infoPlist: ios.infoPlist };
}

const [keyless, keyed] = await Promise.all([introspect(''), introspect('a-key')]);
const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

it('asks Android only for location and the network, with what the packages add', async () => {
  const fromPackages = await Promise.all(
    Object.keys(lock.packages)
      .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readAndroidManifestAsync)
  );
  const entries = [keyless.manifest, ...fromPackages].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? []
  );
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

it('asks iOS only for location while in use, and says why', () => {
  const asked = Object.entries(keyless.infoPlist).filter(([key]) =>
    /UsageDescription|BackgroundModes/.test(key)
  );
  expect(asked).toEqual([
    ['NSLocationWhenInUseUsageDescription', expect.stringContaining('nearest help')],
  ]);
});

it("keeps the app's data out of Google's backup", () => {
  expect(getMainApplicationOrThrow(keyless.manifest).$['android:allowBackup']).toBe('false');
});

it('selects react-native-maps on Android only when the manifest has a key', () => {
  const mapsOf = ({ extra, manifest }) => [
    extra.hasGoogleMapsKey,
    getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'),
  ];
  expect(mapsOf(keyless)).toEqual([false, null]);
  expect(mapsOf(keyed)).toEqual([true, 'a-key']);
});
