const { version } = require('./package.json');
const versionCode = require('./plugins/versionCode');

const NIGHT = '#0a192f';
const ID = 'app.dungeonmastertoolkit';

const unwanted = ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];
// Only a debug build needs the network, to reach Metro.
if (process.env.APP_VARIANT !== 'debug') unwanted.push('INTERNET');

module.exports = {
  name: 'Dungeon Master Toolkit',
  slug: 'dungeon-master-toolkit',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: ID,
    buildNumber: version,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Saves a note or item card that you chose to share.' },
  },
  android: {
    package: ID,
    versionCode: versionCode(version),
    allowBackup: true,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: NIGHT },
    blockedPermissions: unwanted.map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/images/favicon.png', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: NIGHT }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    // Built with Xcode 27, an app with no scene manifest crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBackupRules',
    './plugins/withLeftToRight',
    './plugins/withReleaseSigning',
  ],
};
