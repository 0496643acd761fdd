const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'org.familyorganizer.app';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Family Organizer',
  slug: 'family-organizer',
  scheme: 'familyorganizer',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single' },
};
