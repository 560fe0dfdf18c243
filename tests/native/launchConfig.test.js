import { releaseConfig } from '../support/phone/nativeConfig';

const { manifest, infoPlist, extra } = releaseConfig();

test('iOS has the scene manifest without which it crashes at launch', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('a phone set to Arabic or Hebrew mirrors nothing', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  // iOS mirrors an app only in a language that the app declares.
  expect(infoPlist).not.toHaveProperty('CFBundleLocalizations');
  expect(infoPlist).not.toHaveProperty('CFBundleAllowMixedLocalizations');
  // Read by Expo Go.
  expect(extra.supportsRTL).toBe(false);
});
