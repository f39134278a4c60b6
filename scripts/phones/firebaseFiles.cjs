const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const folder = process.env.FIREBASE_FILES || resolve(__dirname, '..', '..');
const files = {
  android: resolve(folder, 'google-services.json'),
  ios: resolve(folder, 'GoogleService-Info.plist'),
};

/** Without either file, Firebase is left out of both builds. */
module.exports = { files, hasFirebase: Object.values(files).some(existsSync) };
