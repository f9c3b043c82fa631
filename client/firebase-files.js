const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (path) =>
  existsSync(join(__dirname, path)) ? path : undefined;

/** Crashlytics is built in only for a platform whose file has been put beside this one. */
module.exports = {
  android: ifPresent('./google-services.json'),
  ios: ifPresent('./GoogleService-Info.plist'),
};
