const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** @type {(name: string) => string | undefined} */
const fileIfPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined);

const firebaseFiles = {
  android: fileIfPresent('google-services.json'),
  ios: fileIfPresent('GoogleService-Info.plist'),
};

/** Shared by the app config and autolinking, which must agree on whether Firebase is in the build. */
module.exports = { firebaseFiles, hasFirebase: Boolean(firebaseFiles.android ?? firebaseFiles.ios) };
