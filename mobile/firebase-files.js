const { existsSync } = require('node:fs');
const path = require('node:path');

function find(name) {
  const file = path.resolve(process.env.FIREBASE_DIR ?? __dirname, name);
  return existsSync(file) ? file : undefined;
}

/** Each platform's Firebase file, if the person building has supplied it. */
module.exports = { android: find('google-services.json'), ios: find('GoogleService-Info.plist') };
