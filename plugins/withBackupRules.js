const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only exclusions: one <include> would drop everything that it does not name.
const LEFT_OUT = ['books', 'overflow'].map((path) => `<exclude domain="file" path="${path}" />`).join('');

/** By the manifest's attribute: the first is for Android 12 and later, where a phone-to-phone transfer keeps both. */
const RULES = {
  'android:dataExtractionRules': [
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${LEFT_OUT}</cloud-backup></data-extraction-rules>`,
  ],
  'android:fullBackupContent': ['backup_rules', `<full-backup-content>${LEFT_OUT}</full-backup-content>`],
};

function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.values(RULES)) {
    writeFileSync(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

/** Android's backup uploads nothing once an app passes 25 MB, so it skips books and the snapshots that do not fit. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES)) application.$[attribute] = `@xml/${name}`;
    return mod;
  });
