const { getSentryExpoConfig } = require('@sentry/react-native/metro')

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false })

config.resolver.sourceExts.push('sql')
// A production build inlines the EXPO_PUBLIC_ values, which Metro's cache key otherwise ignores.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
)

module.exports = config
