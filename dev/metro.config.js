const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The browser preview loads sql.js's WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
