const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// The browser preview loads sql.js's WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
