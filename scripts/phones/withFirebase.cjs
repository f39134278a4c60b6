// A config plugin that adds push to the native projects if Firebase's files are there.
const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  withPodfileProperties,
} = require('expo/config-plugins');
const { files, hasFirebase } = require('./firebaseFiles.cjs');

const ICON = './assets/notification-icon.png';

/** @type {import('expo/config-plugins').ConfigPlugin} Firebase's plugin names it, and copies nothing. */
const withIcon = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const drawable = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';
      cpSync(join(projectRoot, ICON), join(platformProjectRoot, drawable));
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} Firebase's Swift packages need them. */
const withDynamicFrameworks = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['ios.useFrameworks'] = 'dynamic';
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => {
  if (!hasFirebase) return config;
  config.android = { ...config.android, googleServicesFile: files.android };
  config.ios = {
    ...config.ios,
    googleServicesFile: files.ios,
    // Xcode makes it "production" when it signs for distribution.
    entitlements: { ...config.ios?.entitlements, 'aps-environment': 'development' },
  };
  return withPlugins(config, [
    '@react-native-firebase/app',
    ['@react-native-firebase/messaging', { android: { notificationIcon: ICON } }],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.POST_NOTIFICATIONS']],
    withIcon,
    withDynamicFrameworks,
  ]);
};
