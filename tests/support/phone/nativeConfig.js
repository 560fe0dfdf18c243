import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import project from '../../../package.json';

function expo(args, variant = '') {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], { env, stdio: 'pipe' });
}

/** Generates the `android` and `ios` projects in the empty `folder`, from a copy of this one at `version`. */
export function prebuild(folder, version) {
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ ...project, version }));
  for (const path of ['app.config.js', 'plugins', 'assets/images'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  expo(['prebuild', folder, '--no-install', '--template', resolve('node_modules/expo/template.tgz')]);
}

/** The Android manifest and Info.plist that a release build would get, which is any but a 'debug' one. */
export function releaseConfig(variant) {
  const { extra, _internal } = JSON.parse(expo(['config', '--type', 'introspect', '--json'], variant));
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  const named = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { manifest, permissions: named(false), blocked: named(true), infoPlist: ios.infoPlist, extra };
}
