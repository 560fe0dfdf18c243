import { releaseConfig } from '../support/phone/nativeConfig';

const { manifest, permissions, infoPlist } = releaseConfig();

test('both phones may play in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(permissions).toEqual(
    expect.arrayContaining(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK']),
  );
  const services = manifest.application[0].service.map(({ $ }) => $['android:foregroundServiceType']);
  expect(services).toEqual(['mediaPlayback']);
});
