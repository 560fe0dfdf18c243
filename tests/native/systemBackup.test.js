import { releaseConfig } from '../support/phone/nativeConfig';

test('nothing in a release build keeps the database or the snapshots out of the system backup', () => {
  const { manifest, infoPlist } = releaseConfig();
  const application = manifest.application[0].$;
  expect(application['android:allowBackup']).toBe('true');
  // prebuild.test.js holds that the backup rules leave out only books and the overflow.
  expect(application).not.toHaveProperty('android:backupAgent');
  // These would show the live database in the Files app, where it could be moved or deleted.
  expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
});
