import { existsSync, readFileSync } from 'node:fs';
import { releaseConfig } from '../support/phone/nativeConfig';

const { permissions, blocked, infoPlist } = releaseConfig();

// What npm installed. The project's own lock file is left out of `npm pack`.
const { packages } = JSON.parse(readFileSync('node_modules/.package-lock.json', 'utf8'));

/** Gradle merges these into the app's manifest. */
const askedByLibraries = Object.keys(packages)
  .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
  .filter((path) => existsSync(path))
  .flatMap((path) => readFileSync(path, 'utf8').match(/(?<=android\.permission\.)\w+/g) ?? []);

test('an Android release asks for no internet, microphone or storage, even through a library', () => {
  expect(askedByLibraries).toContain('INTERNET');
  const granted = [...permissions, ...askedByLibraries].filter((name) => !blocked.includes(name));
  expect([...new Set(granted)].sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(blocked).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE']));
});

test('an iOS release can ask only to save a shared image', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('a debug build can reach Metro', () => {
  expect(releaseConfig('debug').permissions).toContain('INTERNET');
});
