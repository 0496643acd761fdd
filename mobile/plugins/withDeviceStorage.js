const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, which is fewer than 20,000 items. */
const withRoomForLargeFamilies = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });

// Since Android 12, `allowBackup="false"` no longer stops a copy to a new phone. AsyncStorage is a database.
const NO_COPIES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup><exclude domain="database" path="." /></cloud-backup>
  <device-transfer><exclude domain="database" path="." /></device-transfer>
</data-extraction-rules>
`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'data_extraction_rules.xml'), NO_COPIES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** Gives the local store room on Android, and keeps it and its tokens on the one phone. */
module.exports = (config) =>
  withPlugins(config, [withRoomForLargeFamilies, withRulesFile, withRulesInManifest]);
