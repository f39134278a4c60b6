// A config plugin that adds the two files beside it to the Android project.
const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const COPIES = {
  'data_extraction_rules.xml': 'app/src/main/res/xml/data_extraction_rules.xml',
  'release.gradle': 'app/release.gradle',
};
const APPLY = 'apply from: "release.gradle"';

/** @import { ConfigPlugin } from 'expo/config-plugins' */

/** @type {ConfigPlugin} */
const withCopies = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [file, target] of Object.entries(COPIES))
        cpSync(join(__dirname, file), join(mod.modRequest.platformProjectRoot, target));
      return mod;
    },
  ]);

/** @type {ConfigPlugin} */
const withNoTransfer = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** @type {ConfigPlugin} */
const withReleaseRules = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });

/** @type {ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withCopies, withNoTransfer, withReleaseRules]);
