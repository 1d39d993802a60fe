const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');
const createInsertionMod = require('./createInsertionMod');

const RULES_RESOURCE = 'data_extraction_rules';

const SWIFT_CODE = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot set isExcludedFromBackup on the documents directory: %@", error.localizedDescription)
    }`;

function withDocumentsExclusion(config) {
  return withAppDelegate(
    config,
    createInsertionMod({
      tag: 'phasewell-backup-exclusion',
      code: SWIFT_CODE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
    }),
  );
}

function withExtractionRulesFile(config) {
  async function copyRulesFile(modConfig) {
    const outputDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src/main/res/xml',
    );
    const fileName = `${RULES_RESOURCE}.xml`;
    await fs.cp(path.join(__dirname, fileName), path.join(outputDirectory, fileName));
    return modConfig;
  }
  return withDangerousMod(config, ['android', copyRulesFile]);
}

function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return manifestConfig;
  });
}

/**
 * Excludes the iOS documents directory from iCloud backup, and the app's data from the
 * device-to-device transfer of Android 12 and later, which ignores `allowBackup: false`.
 */
module.exports = function withoutSystemBackup(config) {
  return withPlugins(config, [
    withDocumentsExclusion,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
  ]);
};
