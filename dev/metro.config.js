const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.watchFolders = ['assets', 'dev', 'node_modules', 'src'].map((directory) =>
  path.resolve(__dirname, '..', directory),
)
config.resolver.sourceExts.push('sql')
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

module.exports = config
