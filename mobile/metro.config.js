const { getDefaultConfig } = require('expo/metro-config');
const trimmed = require('./trim-libraries');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  if (!context.dev && trimmed.has(name)) return { type: 'sourceFile', filePath: trimmed.get(name) };
  // Imported by the app and required by its resolver, it would otherwise be bundled twice.
  const isESMImport = context.isESMImport || name === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
};

module.exports = config;
