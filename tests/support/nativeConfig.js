import { execFileSync } from 'node:child_process';

/** The Android manifest and Info.plist that a release build would get, which is any but a 'debug' one. */
export function releaseConfig(variant = '') {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(execFileSync(process.execPath, args, { env }))._internal.modResults;
  const { manifest } = android.manifest;
  const named = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { manifest, permissions: named(false), blocked: named(true), infoPlist: ios.infoPlist };
}
