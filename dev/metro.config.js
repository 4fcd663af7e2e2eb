const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

config.watchFolders = [path.dirname(__dirname)]
config.resolver.sourceExts.push('sql')
config.resolver.assetExts.push('wasm')
// Metro's cache key ignores the EXPO_PUBLIC_ values that Babel inlines.
config.cacheVersion = `port-offset-${process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0}`

module.exports = config
