const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // The form resolver's CommonJS build would bring a second react-hook-form into the phone bundles.
  const mainFields = name.startsWith('@hookform/resolvers') ? ['module', 'main'] : context.mainFields;
  const resolve = process.env.DEMO_BUILD ? require('./demo/resolver') : context.resolveRequest;
  return resolve({ ...context, mainFields }, name, platform);
};

module.exports = config;
