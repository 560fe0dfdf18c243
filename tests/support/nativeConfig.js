import { execFileSync } from 'node:child_process';

/** The Android manifest and Info.plist that a release build would get. */
export function releaseConfig() {
  const env = { ...process.env, APP_VARIANT: 'release', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(execFileSync(process.execPath, args, { env }))._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { manifest, permissions, infoPlist: ios.infoPlist };
}
