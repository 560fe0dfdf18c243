const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY = "apply from: rootProject.file('../plugins/releaseSigning.gradle')";

/** Expo's template signs a release with the public debug key. This hands the choice to releaseSigning.gradle. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });
