const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app is in English, so a phone set to Arabic or Hebrew must not mirror its keypad and sliders.
 * An iOS build needs nothing: iOS mirrors only an app that has a right-to-left localisation.
 */
module.exports = (config) =>
  // Expo Go runs no native mods, and reads `extra.supportsRTL` on both systems.
  withAndroidManifest({ ...config, extra: { ...config.extra, supportsRTL: false } }, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
