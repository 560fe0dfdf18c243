import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { prebuild } from '../support/phone/nativeConfig';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  process.env.APPLE_TEAM_ID = 'TEAM123456';
  prebuild(folder, '2.13.4');
});
afterAll(() => rmSync(folder, { recursive: true }));

test('both projects take their versions from package.json', () => {
  expect(read('android/app/build.gradle')).toMatch(/versionCode 2013004\s+versionName "2.13.4"/);
  expect(read('ios/DungeonMasterToolkit/Info.plist')).toMatch(/>CFBundleVersion<\/key>\s*<string>2.13.4</);
});

test('the signing script has the last word on an Android release, after the template’s debug key', () => {
  const [, script] = read('android/app/build.gradle').match(/\napply from: rootProject.file\('(.*)'\)\s*$/);
  expect(script).toMatch(/releaseSigning.gradle$/);
  expect(existsSync(join(folder, 'android', script))).toBe(true);
});

test('Xcode signs for the team that the environment names', () => {
  expect(read('ios/DungeonMasterToolkit.xcodeproj/project.pbxproj')).toMatch(
    /DEVELOPMENT_TEAM = "?TEAM123456/,
  );
});

test('on iOS the scene starts React Native, so the app delegate makes no window of its own', () => {
  const delegate = read('ios/DungeonMasterToolkit/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test.each(['fullBackupContent', 'dataExtractionRules'])(
  'Android’s %s leave out books, the overflow and nothing else',
  (attribute) => {
    const [, name] = read('android/app/src/main/AndroidManifest.xml').match(
      `android:${attribute}="@xml/(\\w+)"`,
    );
    const rules = read(`android/app/src/main/res/xml/${name}.xml`).match(/<(?:in|ex)clude [^>]*>/g);
    expect(rules).toEqual([
      '<exclude domain="file" path="books" />',
      '<exclude domain="file" path="overflow" />',
    ]);
  },
);
