const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app shows only recent and coming dates, so it needs ten years of zone data, not all of it.
const ALIASES = {
  'moment-timezone':
    'moment-timezone/builds/moment-timezone-with-data-10-year-range',
};

// These have two builds, and are both imported and required. Metro would bundle and run both.
const ALWAYS_IMPORTED = new Set([
  '@reduxjs/toolkit',
  'immer',
  'make-plural',
  'react-hook-form',
  'redux',
  'valibot',
]);

config.resolver.assetExts.push('woff2', 'wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    ALWAYS_IMPORTED.has(name) ? { ...context, isESMImport: true } : context,
    ALIASES[name] ?? name,
    platform,
  );

// Each module runs when it is first used, and not all of them at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
